// Asks whether a Start long before a ride's time is meant for that ride.

import type { RideSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideTime } from '../../hooks/rides/useRideTime';
import { useMe } from '../../hooks/useMe';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Sheet from '../layout/Sheet';
import Audience from './Audience';

interface EarlyStartSheetProps {
  ride: RideSummary;
  onStart(): void;
  onSolo(): void;
  onClose(): void;
}

export default function EarlyStartSheet({
  ride,
  onStart,
  onSolo,
  onClose,
}: EarlyStartSheetProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const when = useRideTime(ride);
  const leads = ride.organizerId === me.id || ride.myRole === 'leader';
  return (
    <Sheet title={t('attendance.early.title', { when })} onClose={onClose}>
      <AppText color="quiet">
        {t(`attendance.early.${leads ? 'leader' : 'rider'}`)}
      </AppText>
      <Button
        label={t(
          ride.route ? 'attendance.early.routeSolo' : 'recording.startSolo'
        )}
        onPress={onSolo}
      />
      <Button
        look="secondary"
        label={t('attendance.early.startNow')}
        onPress={onStart}
      />
      <Audience ride={ride} />
    </Sheet>
  );
}
