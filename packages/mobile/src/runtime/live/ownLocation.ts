// The rider's own row in the group, from the recorder and not from the server.

import type { OwnLocation, RiderStatus } from '@softpedal/shared';
import { selectMySignal } from '../../outbox/signals';
import { selectReadings } from '../../store/riding/readings';
import {
  selectIsPaused,
  selectRecordingOf,
} from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';
import { selectIsInSos } from '../../store/safety/safety';

function selectOwnStatus(state: RootState, rideId: string): RiderStatus {
  if (selectIsInSos(state, rideId)) return 'sos';
  if (selectIsPaused(state)) return 'paused';
  return selectReadings(state).stopped ? 'stopped' : 'riding';
}

/** Someone who only watches counts as finished: in no bunch and no roll call. */
export function selectOwnLocation(
  state: RootState,
  rideId: string
): OwnLocation {
  if (!selectRecordingOf(state, rideId)) {
    return { status: 'finished', fix: null };
  }
  const { fix, speedKmh } = selectReadings(state);
  return {
    status: selectOwnStatus(state, rideId),
    signal: selectMySignal(state, rideId) ?? undefined,
    fix: fix && { ...fix, speedKmh },
  };
}
