// What the dashboard shows of the group and of my way, worked out about once a
// second.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  riderCards,
  type Guidance,
  type GuideView,
  type LiveView,
  type RiderCard,
} from '@softpedal/shared';
import type { RootState } from '../reducer';

export interface LiveRideState {
  /** Two for a moment, when one dashboard opens over another. */
  shownRideIds: string[];
  /** `guide` is null on a ride that I only watch. */
  latest: { rideId: string; view: LiveView; guide: GuideView | null } | null;
}

const initialState: LiveRideState = { shownRideIds: [], latest: null };

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    dashboardShown({ shownRideIds }, { payload }: PayloadAction<string>) {
      shownRideIds.push(payload);
    },
    dashboardHidden({ shownRideIds }, { payload }: PayloadAction<string>) {
      const index = shownRideIds.indexOf(payload);
      if (index >= 0) shownRideIds.splice(index, 1);
    },
    viewChanged(state, { payload }: PayloadAction<LiveRideState['latest']>) {
      state.latest = payload;
    },
  },
});

export const { dashboardShown, dashboardHidden, viewChanged } =
  liveSlice.actions;

const EMPTY_VIEW: LiveView = {
  isOnline: true,
  riders: [],
  strip: { bunches: [], offScale: [], regroupAt: null },
  rollCalls: [],
};

const NO_GUIDE: GuideView = {
  guidance: null,
  heading: null,
  outlook: null,
  detour: null,
};

export function selectShownRideId(state: RootState): string | undefined {
  return state.live.shownRideIds.at(-1);
}

export function selectLiveView(state: RootState, rideId: string): LiveView {
  const { latest } = state.live;
  return latest?.rideId === rideId ? latest.view : EMPTY_VIEW;
}

export function selectGuideView(state: RootState, rideId: string): GuideView {
  const { latest } = state.live;
  return (latest?.rideId === rideId && latest.guide) || NO_GUIDE;
}

export function selectGuidance(
  state: RootState,
  rideId: string
): Guidance | null {
  return selectGuideView(state, rideId).guidance;
}

/** By rider, in the order of the list. */
export const selectRiderCards = createSelector(
  [selectLiveView],
  (view): Map<string, RiderCard> =>
    new Map(riderCards(view).map(card => [card.userId, card]))
);
