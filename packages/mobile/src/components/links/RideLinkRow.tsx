// Shares a ride's link. It draws nothing for those who do not manage the ride.

import type { Ride } from '@softpedal/shared';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useRideTime } from '../../hooks/rides/useRideTime';
import LinkRow from './LinkRow';

interface RideLinkRowProps {
  ride: Ride;
}

export default function RideLinkRow({
  ride,
}: RideLinkRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const manages = useManagesRide(ride);
  const when = useRideTime(ride);
  if (ride.solo || !manages) return null;
  return (
    <LinkRow
      glyph={Share}
      detail={t('links.ride.detail')}
      subject={{ kind: 'ride', rideId: ride.id }}
      onSend={url =>
        sharing.shareText(
          t('links.ride.message', { title: ride.title, when, url })
        )
      }
    />
  );
}
