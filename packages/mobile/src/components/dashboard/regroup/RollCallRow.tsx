// The roll call of the regroup point that the group is making for.

import { currentRollCall } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLiveView } from '../../../store/riding/live';
import IconDisc from '../../basics/IconDisc';
import Row from '../../lists/Row';

interface RollCallRowProps {
  rideId: string;
  onOpen(pointId: string): void;
}

export default function RollCallRow({
  rideId,
  onOpen,
}: RollCallRowProps): ReactElement | null {
  const wording = useLiveWording();
  const call = useAppSelector(state =>
    currentRollCall(selectLiveView(state, rideId).rollCalls)
  );
  if (!call) return null;
  return (
    <Row
      chevron
      leading={<IconDisc glyph={Flag} color="good" />}
      title={wording.rollCall(call)}
      detail={wording.pointName(call.point)}
      onPress={() => onOpen(call.point.id)}
    />
  );
}
