// What the dashboard shows of the group, worked out about once a second.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  riderCards,
  type Guidance,
  type LiveView,
  type RiderCard,
} from '@softpedal/shared';
import type { RootState } from './reducer';

export interface LiveRideState {
  /** Two for a moment, when one dashboard opens over another. */
  shownRideIds: string[];
  latest: { rideId: string; view: LiveView } | null;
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
  markers: [],
  strip: { bunches: [], regroup: null },
  rollCalls: [],
  guidance: null,
};

export function selectShownRideId(state: RootState): string | undefined {
  return state.live.shownRideIds.at(-1);
}

export function selectLiveView(state: RootState, rideId: string): LiveView {
  const { latest } = state.live;
  return latest?.rideId === rideId ? latest.view : EMPTY_VIEW;
}

export function selectGuidance(
  state: RootState,
  rideId: string
): Guidance | null {
  return selectLiveView(state, rideId).guidance;
}

/** By rider, in the order of the list. */
export const selectRiderCards = createSelector(
  [selectLiveView],
  (view): Map<string, RiderCard> =>
    new Map(riderCards(view).map(card => [card.userId, card]))
);
