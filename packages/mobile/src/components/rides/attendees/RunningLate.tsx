// Shortly before a ride, and until I start it: who is late, and a way to say that I am.

import { isEarly, type Ride } from '@softpedal/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { isOver } from '../../../helpers/rides/rides';
import { useMySignal } from '../../../hooks/dashboard/useMySignal';
import { useMe } from '../../../hooks/useMe';
import SwitchRow from '../../lists/SwitchRow';
import Notice from '../../states/Notice';

interface RunningLateProps {
  ride: Ride;
}

export default function RunningLate({
  ride,
}: RunningLateProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const me = useMe();
  const { signal, status, send } = useMySignal(ride.id);
  if (isOver(ride) || isEarly(clock.now(), Date.parse(ride.startsAt)))
    return null;

  const awaited = ride.attendees.filter(
    ({ rsvp, phase }) => rsvp === 'going' && phase === 'waiting'
  );
  const names = awaited
    .filter(rider => rider.signal === 'late' && rider.userId !== me.id)
    .map(rider => rider.displayName)
    .join(', ');
  return (
    <>
      {names !== '' && (
        <Notice
          tone="warning"
          glyph={Clock}
          message={t('signals.othersLate', { names })}
        />
      )}
      {awaited.some(({ userId }) => userId === me.id) && (
        <SwitchRow
          glyph={Clock}
          title={t('dashboard.status.late')}
          detail={t(
            status?.signal === 'late'
              ? `signals.${status.delivery}`
              : 'signals.lateHint'
          )}
          value={signal === 'late'}
          onChange={isLate => send(isLate ? 'late' : null)}
        />
      )}
    </>
  );
}
