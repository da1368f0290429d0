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

export function useSaveDraft(): (
  description: RouteDescription,
  plan: RoutePlan
) => Promise<void> {
  const { store } = useRuntime();
  const { id, sourceId, waypoints } = useAppSelector(selectDraft);
  const [createRoute] = useCreateRouteMutation();
  const [changeRoute] = useChangeRouteMutation();

  async function create(route: NewRoute, polyline: string): Promise<void> {
    const saved = await createRoute(route).unwrap();
    // If an earlier try arrived unanswered, the server still holds that one.
    const isAsSent =
      saved.name === route.name &&
      saved.visibility === route.visibility &&
      saved.polyline === polyline;
    if (!isAsSent) await changeRoute(route).unwrap();
  }

  async function change(route: NewRoute): Promise<void> {
    try {
      await changeRoute(route).unwrap();
    } catch (error) {
      if (toFailure(error).code !== 'not_found') throw error;
      // The route was deleted meanwhile, and the rider's work must not go with it.
      await createRoute({ ...route, id: uuid() }).unwrap();
    }
  }

  return async (description, { polyline, elevations }) => {
    const shape =
      waypoints.length > 0 ? { waypoints } : { polyline, elevations };
    const route = { id, ...description, ...shape };
    await (id === sourceId ? change(route) : create(route, polyline));
    // What the rider did during a slow save is still unsaved.
    const now = selectDraft(store.getState());
    if (now.id === id && now.waypoints === waypoints)
      store.dispatch(draftClosed());
  };
}
