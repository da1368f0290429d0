// Saves the route in the builder, as a new route or over the one it edits.

import {
  plannedStopsOf,
  type NewRoute,
  type RoutePlan,
} from '@softpedal/shared';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useRuntime } from '../../context/RuntimeContext';
import { toFailure } from '../../helpers/failure';
import { useChangeRideMutation } from '../../services/rides/rides';
import {
  useChangeRouteMutation,
  useCreateRouteMutation,
} from '../../services/routes/routes';
import {
  draftClosed,
  selectDraft,
  type RouteDescription,
} from '../../store/routeDraft';
import { useAppSelector } from '../useStore';

function stopIdsOf({ steps }: RoutePlan): string[] {
  return plannedStopsOf(steps).map(({ poiId }) => poiId);
}

/** Gives the id that the route was saved under. */
export function useSaveDraft(): (
  description: RouteDescription,
  plan: RoutePlan
) => Promise<string> {
  const { store } = useRuntime();
  const { id, sourceId, waypoints, roads, imported, rideId } =
    useAppSelector(selectDraft);
  const [createRoute] = useCreateRouteMutation();
  const [changeRoute] = useChangeRouteMutation();
  const [changeRide] = useChangeRideMutation();
  const [spareId] = useState(() => uuid());

  async function create(route: NewRoute, plan: RoutePlan): Promise<string> {
    const saved = await createRoute(route).unwrap();
    // If an earlier try arrived unanswered, the server still holds that one.
    const isAsSent =
      saved.name === route.name &&
      saved.visibility === route.visibility &&
      (!saved.group || saved.group.id === route.groupId) &&
      saved.polyline === plan.polyline &&
      stopIdsOf(saved).join() === stopIdsOf(plan).join();
    if (!isAsSent) await changeRoute(route).unwrap();
    return route.id;
  }

  async function change(route: NewRoute, plan: RoutePlan): Promise<string> {
    try {
      await changeRoute(route).unwrap();
      return route.id;
    } catch (error) {
      if (toFailure(error).code !== 'not_found') throw error;
      // The route was deleted meanwhile, and the rider's work must not go with it.
      return create({ ...route, id: spareId }, plan);
    }
  }

  return async (description, plan) => {
    const { polyline, elevations, notes, steps } = plan;
    const shape =
      waypoints.length > 0
        ? { waypoints }
        : { polyline, elevations, notes, steps, stopIds: stopIdsOf(plan) };
    const route = { id, roads, ...description, ...shape };
    const save = id === sourceId ? change : create;
    const savedId = await save(route, plan);
    if (rideId) await changeRide({ id: rideId, routeId: savedId }).unwrap();
    // What the rider did during a slow save is still unsaved.
    const now = selectDraft(store.getState());
    if (
      now.id === id &&
      now.waypoints === waypoints &&
      now.roads === roads &&
      now.imported === imported
    )
      store.dispatch(draftClosed());
    return savedId;
  };
}
