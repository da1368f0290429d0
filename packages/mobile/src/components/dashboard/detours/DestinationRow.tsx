// One place to be taken to. Its way is planned while the row shows, so that the
// rider sees what it costs before choosing.

import {
  SECOND_MS,
  type Destination,
  type DetourPlan,
} from '@softpedal/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/RuntimeContext';
import { joinFacts } from '../../../helpers/facts';
import { useDestinationName } from '../../../hooks/dashboard/useDestinationName';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOffline } from '../../../store/connection';
import { selectFix } from '../../../store/riding/readings';
import Row from '../../lists/Row';

/** The rider and the group move on while the sheet is open. */
const REPLAN_EVERY_MS = 15 * SECOND_MS;

const GLYPHS = {
  route: Route,
  group: Users,
  stop: Coffee,
  rider: UserRound,
  finish: Flag,
};

interface DestinationRowProps {
  rideId: string;
  /** Keep it the same object, or its way is planned again. */
  destination: Destination;
  onChoose(plan: DetourPlan): void;
}

export default function DestinationRow({
  rideId,
  destination,
  onChoose,
}: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  const { device, guide } = useRuntime();
  const format = useFormat();
  const nameOf = useDestinationName(rideId);
  const isOffline = useAppSelector(selectIsOffline);
  const round = useAppSelector(state =>
    Math.floor((selectFix(state)?.t ?? 0) / REPLAN_EVERY_MS)
  );
  const [plan, setPlan] = useState<DetourPlan | null>();

  useEffect(() => {
    guide.plan(destination).then(setPlan, device.log.errorIn('plan a detour'));
  }, [destination, device, guide, isOffline, round]);

  function describe(): string {
    if (plan === undefined) return t('detours.planning');
    if (plan === null) return t('detours.unknown');
    const { way, rejoinM, leadSeconds } = plan;
    const distance = way && format.distance(way.distanceM);
    if (rejoinM !== null && leadSeconds !== undefined) {
      const mark = format.distanceFigure(rejoinM, 0);
      return joinFacts([
        t('detours.meetAt', { unit: format.distanceUnit, mark }),
        distance,
        t('detours.lead', { time: format.duration(leadSeconds) }),
      ]);
    }
    const noWay = t(isOffline ? 'detours.offline' : 'detours.noWay');
    return joinFacts([
      plan.destination.kind !== destination.kind &&
        t('detours.cannotCatch', { place: nameOf(plan.destination) }),
      distance ? t('detours.shortWay', { distance }) : noWay,
    ]);
  }

  return (
    <Row
      chevron={Boolean(plan)}
      glyph={GLYPHS[destination.kind]}
      title={nameOf(destination)}
      detail={describe()}
      onPress={plan ? () => onChoose(plan) : undefined}
    />
  );
}
