// Who is at a regroup point and who is still to come. Its maker or a leader
// can remove it here.

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../../context/RuntimeContext';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useManagesRide } from '../../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import {
  queueRegroupRemoval,
  selectRegroupPoints,
} from '../../../outbox/regroupPoints';
import { selectRide } from '../../../services/rides/liveRides';
import { selectLiveView } from '../../../store/riding/live';
import Sheet from '../../layout/Sheet';
import Row from '../../lists/Row';

interface RollCallSheetProps {
  rideId: string;
  pointId: string;
  onClose(): void;
}

export default function RollCallSheet({
  rideId,
  pointId,
  onClose,
}: RollCallSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const attempt = useAttempt();
  const me = useMe();
  const wording = useLiveWording();
  const riderOf = useRiders(rideId);
  const ride = useAppSelector(state => selectRide(state, rideId));
  const managesRide = useManagesRide(ride);
  const point = useAppSelector(state =>
    selectRegroupPoints(state, rideId).find(({ id }) => id === pointId)
  );
  const call = useAppSelector(state =>
    selectLiveView(state, rideId).rollCalls.find(
      one => one.point.id === pointId
    )
  );
  if (!point || !call) return null;

  // One row for all who share an answer, so that a large field stays short.
  const namesByAnswer = new Map<string, string[]>();
  function note(userId: string, answer: string): void {
    const names = namesByAnswer.get(answer) ?? [];
    names.push(riderOf(userId).displayName);
    namesByAnswer.set(answer, names);
  }
  for (const { userId, inSeconds } of call.due) {
    note(
      userId,
      t('dashboard.regroup.dueIn', { time: wording.wait(inSeconds) })
    );
  }
  for (const answer of ['unknown', 'passed', 'here'] as const) {
    for (const userId of call[answer]) {
      note(userId, t(`dashboard.regroup.roll.${answer}`));
    }
  }

  return (
    <Sheet title={wording.pointName(point)} onClose={onClose}>
      <View>
        <Row
          title={wording.rollCall(call)}
          detail={t('dashboard.regroup.droppedBy', {
            name: riderOf(point.creatorId).displayName,
          })}
        />
        {[...namesByAnswer].map(([answer, names]) => (
          <Row key={answer} title={answer} detail={names.join(', ')} />
        ))}
        {(managesRide || point.creatorId === me.id) && (
          <Row
            glyph={Trash}
            color="danger"
            title={t('dashboard.regroup.remove')}
            onPress={() => {
              onClose();
              void attempt(queueRegroupRemoval(outbox, point));
            }}
          />
        )}
      </View>
    </Sheet>
  );
}
