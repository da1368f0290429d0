// Saves the route in the builder, as a new route or over the one it edits.

import type { NewRoute, RoutePlan } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { useRuntime } from '../../context/RuntimeContext';
import { toFailure } from '../../helpers/failure';
import {
  useChangeRouteMutation,
  useCreateRouteMutation,
} from '../../services/routes';
import {
  draftClosed,
  selectDraft,
  type RouteDescription,
} from '../../store/routeDraft';
import { useAppSelector } from '../useStore';

/** Gives the id that the route was saved under. */
export function useSaveDraft(): (
  description: RouteDescription,
  plan: RoutePlan
) => Promise<string> {
  const { store } = useRuntime();
  const { id, sourceId, waypoints, roads } = useAppSelector(selectDraft);
  const [createRoute] = useCreateRouteMutation();
  const [changeRoute] = useChangeRouteMutation();

  async function create(route: NewRoute, polyline: string): Promise<string> {
    const saved = await createRoute(route).unwrap();
    // If an earlier try arrived unanswered, the server still holds that one.
    const isAsSent =
      saved.name === route.name &&
      saved.visibility === route.visibility &&
      saved.polyline === polyline;
    if (!isAsSent) await changeRoute(route).unwrap();
    return route.id;
  }

  async function change(route: NewRoute): Promise<string> {
    try {
      await changeRoute(route).unwrap();
      return route.id;
    } catch (error) {
      if (toFailure(error).code !== 'not_found') throw error;
      // The route was deleted meanwhile, and the rider's work must not go with it.
      return (await createRoute({ ...route, id: uuid() }).unwrap()).id;
    }
  }

  return async (description, { polyline, elevations, notes, steps }) => {
    const shape =
      waypoints.length > 0
        ? { waypoints }
        : { polyline, elevations, notes, steps };
    const route = { id, roads, ...description, ...shape };
    const savedId = await (id === sourceId
      ? change(route)
      : create(route, polyline));
    // What the rider did during a slow save is still unsaved.
    const now = selectDraft(store.getState());
    if (now.id === id && now.waypoints === waypoints && now.roads === roads)
      store.dispatch(draftClosed());
    return savedId;
  };
}
