// "Add as waypoint": puts a stop into a route's nearest leg, and opens the builder
// to show the result. A route that I cannot change is copied first.

import { useNavigation } from '@react-navigation/native';
import { decodeLine, type LatLng, type Poi } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { useRuntime } from '../../context/RuntimeContext';
import { insertStop } from '../../helpers/routes/waypoints';
import { routesApi, useLazyGetRouteQuery } from '../../services/routes/routes';
import {
  draftFrom,
  rideChosen,
  selectDraft,
  selectUnsavedDraft,
} from '../../store/routeDraft';
import { useEditStops } from '../routes/useEditStops';
import { useStartDraft } from '../routes/useOpenBuilder';
import { useBusyAttempt } from '../useAttempt';
import { useMe } from '../useMe';

/** With `rideId`, that ride takes the route once it is saved. */
export type StopTarget = 'draft' | 'new' | { routeId: string; rideId?: string };

interface AddStop {
  isAdding: boolean;
  addTo(target: StopTarget): void;
}

export function useAddStop(stop: Poi): AddStop {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const me = useMe();
  const [attempt, isAdding] = useBusyAttempt();
  const editStops = useEditStops();
  const startDraft = useStartDraft();
  const [getRoute] = useLazyGetRouteQuery();
  const [planRoute] = routesApi.useLazyPlanRouteQuery();

  async function bringToBuilder(target: StopTarget): Promise<boolean> {
    if (target === 'draft') return true;
    if (target === 'new') return startDraft({ id: uuid() });
    const { routeId } = target;
    if (selectUnsavedDraft(store.getState())?.sourceId === routeId) return true;
    const route = await getRoute(routeId).unwrap();
    const isMine = route.ownerId === me.id && !route.deleted;
    return startDraft(draftFrom(route, isMine ? routeId : uuid()));
  }

  async function lineOfDraft(): Promise<LatLng[]> {
    const { waypoints, roads, imported } = selectDraft(store.getState());
    const plan =
      waypoints.length > 1
        ? (await planRoute({ waypoints, roads }, true)).data
        : imported;
    return decodeLine(plan?.polyline ?? '');
  }

  async function add(target: StopTarget): Promise<void> {
    if (!(await bringToBuilder(target))) return;
    if (typeof target === 'object' && target.rideId)
      store.dispatch(rideChosen(target.rideId));
    const line = await lineOfDraft();
    if (await editStops.add(stop, before => insertStop(before, line, stop)))
      navigation.navigate('RouteBuilder', undefined, { pop: true });
  }

  return { isAdding, addTo: target => attempt(add(target)) };
}
