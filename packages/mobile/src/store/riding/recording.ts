// The ride being recorded, and the last few that this phone still holds. Their
// samples are in files.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { LatLng } from '@softpedal/shared';
import { rideIdOf } from '../../commands';
import { isFinish, selectUnsentEntries } from '../outbox';
import type { RootState } from '../reducer';

export interface StoredTrack {
  rideId: string;
  title: string;
  solo: boolean;
  startedAt: number;
  segment: number;
  /** The number of the sample file being filled. Earlier ones went to the outbox. */
  openBatch: number;
}

export interface Recording extends StoredTrack {
  phase: 'out' | 'paused';
  /** What a solo ride follows, known before the server has the ride. */
  soloRouteId?: string;
  /** The outbox entries that create and start the ride. An SOS waits for them. */
  startEntryIds: string[];
  /** A solo ride begins before its first fix, which then becomes its place. */
  lacksPlace: boolean;
  pausePlace: LatLng | null;
  /** The rider has moved on while paused. */
  askedToResume: boolean;
}

export interface RecordingState {
  current: Recording | null;
  /** Oldest first. */
  finished: StoredTrack[];
  hasAskedPermissions: boolean;
}

type Started = Pick<
  Recording,
  | 'rideId'
  | 'title'
  | 'solo'
  | 'startedAt'
  | 'startEntryIds'
  | 'lacksPlace'
  | 'soloRouteId'
>;

const UNPAUSED = {
  phase: 'out',
  pausePlace: null,
  askedToResume: false,
} as const;

const initialState: RecordingState = {
  current: null,
  finished: [],
  hasAskedPermissions: false,
};

function without(tracks: StoredTrack[], rideId: string): StoredTrack[] {
  return tracks.filter(track => track.rideId !== rideId);
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    permissionsAsked(state) {
      state.hasAskedPermissions = true;
    },
    recordingStarted(state, { payload }: PayloadAction<Started>) {
      // A second Start on one ride carries its track on, after a break.
      const earlier = state.finished.find(
        ({ rideId }) => rideId === payload.rideId
      );
      state.finished = without(state.finished, payload.rideId);
      state.current = {
        ...payload,
        ...UNPAUSED,
        segment: earlier ? earlier.segment + 1 : 0,
        openBatch: earlier?.openBatch ?? 0,
      };
    },
    recordingPaused({ current }) {
      if (current) current.phase = 'paused';
    },
    pausePlaced({ current }, { payload }: PayloadAction<LatLng>) {
      if (current) current.pausePlace = { lat: payload.lat, lng: payload.lng };
    },
    resumeAsked({ current }) {
      if (current) current.askedToResume = true;
    },
    recordingResumed({ current }) {
      if (current)
        Object.assign(current, UNPAUSED, { segment: current.segment + 1 });
    },
    segmentStarted({ current }) {
      if (current) current.segment += 1;
    },
    soloRidePlaced({ current }) {
      if (current) current.lacksPlace = false;
    },
    batchClosed({ current }) {
      if (current) current.openBatch += 1;
    },
    recordingFinished(state) {
      if (!state.current) return;
      const { rideId, title, solo, startedAt, segment, openBatch } =
        state.current;
      state.finished.push({
        rideId,
        title,
        solo,
        startedAt,
        segment,
        openBatch,
      });
      state.current = null;
    },
    trackRenamed(
      { finished },
      { payload }: PayloadAction<Pick<StoredTrack, 'rideId' | 'title'>>
    ) {
      const track = finished.find(({ rideId }) => rideId === payload.rideId);
      if (track) track.title = payload.title;
    },
    trackForgotten(state, { payload: rideId }: PayloadAction<string>) {
      state.finished = without(state.finished, rideId);
    },
  },
});

export const {
  permissionsAsked,
  recordingStarted,
  recordingPaused,
  pausePlaced,
  resumeAsked,
  recordingResumed,
  segmentStarted,
  soloRidePlaced,
  batchClosed,
  recordingFinished,
  trackRenamed,
  trackForgotten,
} = recordingSlice.actions;

/** Null unless the rider is out on a ride, or has paused it. */
export function selectRecording(state: RootState): Recording | null {
  return state.recording.current;
}

/** Null unless this is the ride being recorded. */
export function selectRecordingOf(
  state: RootState,
  rideId: string
): Recording | null {
  const recording = selectRecording(state);
  return recording?.rideId === rideId ? recording : null;
}

export function selectRecordedRideId(state: RootState): string | undefined {
  return selectRecording(state)?.rideId;
}

export function selectIsPaused(state: RootState): boolean {
  return selectRecording(state)?.phase === 'paused';
}

export function selectFinishedTrack(
  state: RootState,
  rideId: string
): StoredTrack | undefined {
  return state.recording.finished.find(track => track.rideId === rideId);
}

/** The rides that the server does not know to be finished, newest first. */
export const selectUnsentTracks = createSelector(
  [(state: RootState) => state.recording.finished, selectUnsentEntries],
  (tracks, unsent): StoredTrack[] => {
    const rideIds = unsent
      .filter(isFinish)
      .map(({ command }) => rideIdOf(command));
    return tracks.filter(({ rideId }) => rideIds.includes(rideId)).reverse();
  }
);
