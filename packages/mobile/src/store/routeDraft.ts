// The route in the builder. It is kept on the phone, so that neither the Paywall
// nor a restart loses it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_ROADS,
  type ImportedRoute,
  type RoadChoice,
  type Route,
  type RoutePlan,
  type RouteVisibility,
  type Waypoint,
} from '@softpedal/shared';
import type { RootState } from './reducer';

export interface RouteDescription {
  name: string;
  visibility: RouteVisibility;
  groupId?: string | null;
}

export interface RouteDraftState extends RouteDescription {
  /** The id that it is saved under. */
  id: string;
  /** The saved route that it began as. A copy has an `id` of its own. */
  sourceId: string | null;
  waypoints: Waypoint[];
  roads: RoadChoice;
  /** A file's line, which is the route while there are no waypoints. */
  imported: RoutePlan | null;
  /** What Undo goes back to, latest last. */
  past: Waypoint[][];
  isChanged: boolean;
  /** Of a loop that was found for a ride. Saving then leads on to that ride. */
  rideStartsAt?: string;
  /** The ride that it is being changed for, which takes it once it is saved. */
  rideId?: string;
}

export type DraftStart = Partial<RouteDraftState> & { id: string };

const UNDO_STEPS = 50;

const initialState: RouteDraftState = {
  id: '',
  sourceId: null,
  name: '',
  visibility: 'private',
  waypoints: [],
  roads: DEFAULT_ROADS,
  imported: null,
  past: [],
  isChanged: false,
};

export const routeDraftSlice = createSlice({
  name: 'routeDraft',
  initialState,
  reducers: {
    draftStarted: (_draft, { payload }: PayloadAction<DraftStart>) => ({
      ...initialState,
      ...payload,
    }),
    waypointsChanged(draft, { payload }: PayloadAction<Waypoint[]>) {
      draft.past = [...draft.past, draft.waypoints].slice(-UNDO_STEPS);
      draft.waypoints = payload;
      draft.isChanged = true;
    },
    importedStopsChanged(draft, { payload }: PayloadAction<RoutePlan>) {
      draft.imported = payload;
      draft.isChanged = true;
    },
    rideChosen(draft, { payload }: PayloadAction<string>) {
      draft.rideId = payload;
    },
    roadsChosen(draft, { payload }: PayloadAction<RoadChoice>) {
      draft.roads = payload;
      draft.isChanged = true;
    },
    changeUndone(draft) {
      draft.waypoints = draft.past.pop() ?? draft.waypoints;
    },
    draftDescribed(draft, { payload }: PayloadAction<RouteDescription>) {
      Object.assign(draft, payload);
    },
    /** Saved or discarded. It stays on screen while the builder slides away. */
    draftClosed(draft) {
      draft.isChanged = false;
    },
  },
});

export const {
  changeUndone,
  draftClosed,
  draftDescribed,
  draftStarted,
  importedStopsChanged,
  rideChosen,
  roadsChosen,
  waypointsChanged,
} = routeDraftSlice.actions;

/** With the route's own id this edits it, and with another it copies it. */
export function draftFrom(route: Route, id: string): DraftStart {
  const isCopy = id !== route.id;
  return {
    id,
    sourceId: route.id,
    name: route.name,
    visibility: isCopy ? 'private' : route.visibility,
    groupId: route.group?.id,
    waypoints: route.waypoints,
    roads: route.roads,
    imported: route.waypoints.length === 0 ? route : null,
    isChanged: isCopy,
  };
}

export function draftFromFile(
  route: ImportedRoute,
  id: string,
  name: string
): DraftStart {
  const { waypoints, roads = DEFAULT_ROADS } = route;
  const shape = waypoints ? { waypoints, roads } : { imported: route };
  return { id, name, ...shape, isChanged: true };
}

export function selectDraft(state: RootState): RouteDraftState {
  return state.routeDraft;
}

export function selectImportedLine({
  routeDraft,
}: RootState): RoutePlan | null {
  return routeDraft.waypoints.length === 0 ? routeDraft.imported : null;
}

/** Null when there is no work to lose. */
export function selectUnsavedDraft({
  routeDraft,
}: RootState): RouteDraftState | null {
  const { isChanged, waypoints, imported } = routeDraft;
  return isChanged && (waypoints.length > 0 || imported) ? routeDraft : null;
}
