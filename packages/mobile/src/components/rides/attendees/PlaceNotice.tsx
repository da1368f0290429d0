// Says where I am on a ride's waiting list, and if my place is with another pace group.

import type { Ride } from '@softpedal/shared';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paceGroupName } from '../../../helpers/rides/paceGroups';
import { isOver } from '../../../helpers/rides/rides';
import Notice from '../../states/Notice';

interface PlaceNoticeProps {
  ride: Ride;
}

export default function PlaceNotice({
  ride,
}: PlaceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { paceGroups, myWaitingPosition: position } = ride;
  if (isOver(ride) || ride.myRsvp === 'going') return null;
  const mine = paceGroups.find(
    group => group.id !== ride.id && group.myRsvp === 'going' && !isOver(group)
  );
  return (
    <>
      {position !== null && (
        <Notice
          tone="warning"
          glyph={Hourglass}
          message={t('attendance.myPosition', { position })}
        />
      )}
      {mine && (
        <Notice
          message={t('attendance.placeElsewhere', {
            name: paceGroupName(t, mine, paceGroups),
          })}
        />
      )}
    </>
  );
}
