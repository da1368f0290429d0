// The places that I can be guided to, in place of the route's own turns.

import type { Destination, DetourPlan } from '@softpedal/shared';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../../context/RuntimeContext';
import { useDestinationName } from '../../../hooks/dashboard/useDestinationName';
import { useAppSelector } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import {
  selectPreparedRoute,
  selectRouteId,
} from '../../../services/rides/liveRides';
import { selectGuideView, selectLiveView } from '../../../store/riding/live';
import type { RootState } from '../../../store/reducer';
import AppText from '../../basics/AppText';
import Row from '../../lists/Row';
import DestinationRow from './DestinationRow';
import RiderChoices from './RiderChoices';

interface TakeMeToProps {
  rideId: string;
  onChosen(): void;
}

function selectSeesOthers(state: RootState, rideId: string): boolean {
  return selectLiveView(state, rideId).riders.some(
    ({ isMe, point }) => point && !isMe
  );
}

function selectDestinations(state: RootState, rideId: string): Destination[] {
  const { riders, strip } = selectLiveView(state, rideId);
  const { guidance, outlook, detour } = selectGuideView(state, rideId);
  const together = strip.bunches.find(({ isMain }) => isMain)?.userIds ?? [];
  const amInGroup =
    together.length > 1 &&
    riders.some(({ isMe, userId }) => isMe && together.includes(userId));
  const destinations: Destination[] = [];
  if (!amInGroup && selectSeesOthers(state, rideId)) {
    destinations.push({ kind: 'group' });
  }
  if (!selectPreparedRoute(state, rideId)) return destinations;

  const stop = outlook?.stops[0];
  if (detour || guidance?.kind !== 'onLine')
    destinations.push({ kind: 'route' });
  if (stop) destinations.push({ ...stop, kind: 'stop' });
  return [...destinations, { kind: 'finish' }];
}

export default function TakeMeTo({
  rideId,
  onChosen,
}: TakeMeToProps): ReactElement {
  const { t } = useTranslation();
  const { guide, store } = useRuntime();
  const nameOf = useDestinationName(rideId);
  const toast = useToast();
  const current = useAppSelector(
    state => selectGuideView(state, rideId).detour?.destination
  );
  const routeId = useAppSelector(state => selectRouteId(state, rideId));
  const seesOthers = useAppSelector(state => selectSeesOthers(state, rideId));
  // Fixed as the sheet opens, so that no row moves under the thumb.
  const [destinations] = useState(() =>
    selectDestinations(store.getState(), rideId)
  );
  const knowsRoute = destinations.some(({ kind }) => kind === 'finish');

  function take(plan: DetourPlan | null): void {
    if (plan) guide.takeDetour(plan);
    else toast(t('detours.unknown'));
    onChosen();
  }

  function end(): void {
    guide.endDetour();
    onChosen();
  }

  return (
    <View>
      {current && (
        <Row
          glyph={X}
          title={t('detours.end')}
          detail={nameOf(current)}
          onPress={end}
        />
      )}
      {routeId !== null && !knowsRoute && (
        <AppText color="quiet">{t('dashboard.turns.notDownloaded')}</AppText>
      )}
      {routeId === null && !seesOthers && (
        <AppText color="quiet">{t('detours.nowhere')}</AppText>
      )}
      {destinations.map(destination => (
        <DestinationRow
          key={destination.kind}
          rideId={rideId}
          destination={destination}
          onChoose={take}
        />
      ))}
      <RiderChoices
        rideId={rideId}
        onChoose={async userId =>
          take(await guide.plan({ kind: 'rider', userId }))
        }
      />
    </View>
  );
}
