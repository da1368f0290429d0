// Start, Pause and Finish act on the rider who presses them, and the ride's
// state follows its riders.

import { HOUR_MS } from '../common/time';
import type { LiveState, RiderPhase, RideState } from './contracts';

export const RIDE_PRESSES = ['start', 'pause', 'resume', 'finish'] as const;
export type RidePress = (typeof RIDE_PRESSES)[number];

export const RECORDING_PHASES: RiderPhase[] = ['out', 'paused'];
export const UNDERWAY_STATES: RideState[] = ['active', 'paused'];
export const OVER_STATES: RideState[] = ['finished', 'cancelled'];

const EARLY_MS = 2 * HOUR_MS;
/** This long after its start time, a ride waits for no more latecomers. */
export const RIDE_OVERDUE_MS = 6 * HOUR_MS;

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

/** More than two hours before the start, when a Start is likely not the ride's. */
export function isEarly(atMs: number, startMs: number): boolean {
  return atMs < startMs - EARLY_MS;
}

export interface RiderPhaseRecord {
  phase: RiderPhase;
  phaseAt: Date | null;
  /** The organizer or a leader. */
  leads: boolean;
}

export function rideStateOf(
  going: RiderPhaseRecord[],
  startMs: number,
  nowMs: number
): RideState {
  if (going.some(rider => rider.phase === 'out')) return 'active';
  if (going.some(rider => rider.phase === 'paused')) return 'paused';

  const done = going.filter(rider => isClosedPhase(rider.phase));
  const leaderFinished = done.some(
    rider => rider.leads && rider.phase === 'finished'
  );
  // The first to answer must not end the ride by trying it days before.
  const allFinished =
    done.length === going.length &&
    done.some(({ phaseAt }) => !isEarly(phaseAt?.getTime() ?? nowMs, startMs));
  const isLongPast = done.length > 0 && nowMs >= startMs + RIDE_OVERDUE_MS;
  return leaderFinished || allFinished || isLongPast ? 'finished' : 'planned';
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
