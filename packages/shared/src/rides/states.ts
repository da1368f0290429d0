// Start, Pause and Finish act on the rider who presses them, and the ride's
// state follows its riders.

import type { LiveState, RiderPhase, RideState } from './contracts';

export const RIDE_PRESSES = ['start', 'pause', 'resume', 'finish'] as const;
export type RidePress = (typeof RIDE_PRESSES)[number];

export const RECORDING_PHASES: RiderPhase[] = ['out', 'paused'];
export const UNDERWAY_STATES: RideState[] = ['active', 'paused'];
export const OVER_STATES: RideState[] = ['finished', 'cancelled'];

export function isRecordingPhase(phase: RiderPhase): boolean {
  return RECORDING_PHASES.includes(phase);
}

export function isClosedPhase(phase: RiderPhase): boolean {
  return phase === 'finished' || phase === 'goneSilent';
}

/** Null when the press means nothing in this phase. */
export function phaseAfter(
  phase: RiderPhase,
  press: RidePress
): RiderPhase | null {
  if (press === 'start') return 'out';
  if (press === 'finish') return 'finished';
  if (phase === 'waiting' || phase === 'finished') return null;
  return press === 'pause' ? 'paused' : 'out';
}

export interface RiderPhaseRecord {
  phase: RiderPhase;
  phaseAt: Date | null;
  isOrganizer: boolean;
}

export function rideStateOf(
  going: RiderPhaseRecord[],
  startsAt: Date
): RideState {
  if (going.some(rider => rider.phase === 'out')) return 'active';
  if (going.some(rider => rider.phase === 'paused')) return 'paused';
  // Someone who tries the ride the day before must not end it for the rest.
  const isOver = going.some(
    ({ phase, phaseAt, isOrganizer }) =>
      isClosedPhase(phase) && (isOrganizer || (phaseAt ?? startsAt) >= startsAt)
  );
  return isOver ? 'finished' : 'planned';
}

export function liveStateOf(rider: {
  phase: RiderPhase;
  sosActive: boolean;
  stopped: boolean;
}): LiveState {
  if (rider.sosActive) return 'sos';
  if (rider.phase !== 'out') return 'idle';
  return rider.stopped ? 'stopped' : 'riding';
}
