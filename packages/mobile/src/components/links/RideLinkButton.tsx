// The floating button that shares a ride's link.

import type { Ride } from '@softpedal/shared';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useRideTime } from '../../hooks/rides/useRideTime';
import RoundButton from '../controls/RoundButton';
import LinkSheet from './LinkSheet';

interface RideLinkButtonProps {
  ride: Ride;
}

export default function RideLinkButton({
  ride,
}: RideLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const when = useRideTime(ride);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        look="floating"
        glyph={Share}
        label={t('links.ride.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LinkSheet
          subject={{ kind: 'ride', rideId: ride.id }}
          onSend={url =>
            sharing.shareText(
              t('links.ride.message', { title: ride.title, when, url })
            )
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
