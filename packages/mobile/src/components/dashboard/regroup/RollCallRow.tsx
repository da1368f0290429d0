// The roll call of the regroup point that the group is making for.

import type { LiveView, RollCall } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRegroupPoints } from '../../../outbox/regroupPoints';
import { selectLiveView } from '../../../store/live';
import IconDisc from '../../basics/IconDisc';
import Row from '../../lists/Row';

interface RollCallRowProps {
  rideId: string;
  onOpen(pointId: string): void;
}

/** The next one on the route, or else the newest that is not behind everyone. */
function currentCall({ rollCalls, strip }: LiveView): RollCall | undefined {
  return (
    rollCalls.find(({ pointId }) => pointId === strip.regroup?.pointId) ??
    rollCalls.filter(({ passed }) => passed.length === 0).at(-1)
  );
}

export default function RollCallRow({
  rideId,
  onOpen,
}: RollCallRowProps): ReactElement | null {
  const wording = useLiveWording();
  const points = useAppSelector(state => selectRegroupPoints(state, rideId));
  const call = useAppSelector(state =>
    currentCall(selectLiveView(state, rideId))
  );
  const point = points.find(({ id }) => id === call?.pointId);
  if (!call || !point) return null;
  return (
    <Row
      chevron
      leading={<IconDisc glyph={Flag} color="good" />}
      title={wording.rollCall(call)}
      detail={wording.pointName(point)}
      onPress={() => onOpen(point.id)}
    />
  );
}
