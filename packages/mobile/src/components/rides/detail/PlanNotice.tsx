// Says that a ride is over, cancelled or changed, and why.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { isFarAhead } from '../../../helpers/rides/rides';
import { useManagesRide } from '../../../hooks/rides/useRidePermissions';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import Notice from '../../states/Notice';

interface PlanNoticeProps {
  ride: Ride;
}

export default function PlanNotice({
  ride,
}: PlanNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const navigation = useNavigation();
  const manages = useManagesRide(ride);
  const when = useRideTime(ride);
  const { id: rideId, state, reason, askedAgain } = ride;
  const withReason = (news: string): string =>
    reason ? `${news}\n${t('planning.reason.given', { reason })}` : news;
  const newDate = {
    label: t('planning.newDate'),
    onPress: () => navigation.navigate('RideEditor', { rideId }),
  };

  if (state === 'finished') {
    return (
      <Notice
        glyph={CircleCheck}
        message={t('rides.hasFinished')}
        action={manages && isFarAhead(ride, clock.now()) ? newDate : undefined}
      />
    );
  }
  if (state === 'cancelled') {
    return (
      <Notice
        tone="danger"
        glyph={CalendarX}
        message={withReason(t('rides.wasCancelled'))}
        action={manages ? newDate : undefined}
      />
    );
  }
  if (askedAgain)
    return (
      <Notice
        tone="warning"
        glyph={CalendarClock}
        message={withReason(t('attendance.stillComing', { when }))}
      />
    );
  if (!reason) return null;
  return (
    <Notice
      glyph={CalendarClock}
      message={withReason(t('planning.reason.changed'))}
    />
  );
}
