// Chooses what the voice says next. Nothing waits in a queue: each time it is
// asked, it takes the most urgent thing that is true now and has not been said.
// So no call is ever stale, and every distance is as of that moment.

import type { VoiceLevel } from '../accounts/users';
import type { Call, Occasion, Scene } from './calls';
import { groupOccasions, sosOccasions } from './groupCalls';
import { leaderOccasions } from './leaderCalls';
import { turnOccasions } from './turnCalls';
import { wayOccasions } from './wayCalls';

/** The most urgent first. */
const ORDER: Call['kind'][] = [
  'sos',
  'turn',
  'offRoute',
  'noGps',
  'turnRound',
  'wrongWay',
  'pointer',
  'detour',
  'reached',
  'backOnRoute',
  'mechanical',
  'wait',
  'split',
  'stopped',
  'paused',
  'strayed',
  'late',
  'chasing',
  'goingHome',
  'together',
  'mayNeedHelp',
  'unheard',
  'regroup',
  'stopAhead',
];
/** These cannot wait for a sentence to end. */
const INTERRUPTING: Call['kind'][] = ['sos', 'turn'];
/** "Alerts only" leaves these out. */
const DIRECTIONS: Call['kind'][] = ['turn', 'detour', 'reached', 'stopAhead'];
/** After one of these, it is worth saying that all are together again. */
const LOSSES: Call['kind'][] = [
  'mechanical',
  'wait',
  'split',
  'stopped',
  'paused',
  'strayed',
  'late',
  'chasing',
  'mayNeedHelp',
];

export interface Announcer {
  /** When each key was last called. */
  saidAt: ReadonlyMap<string, number>;
  /** The riders who were said to have lost the group. */
  missingIds: readonly string[];
  speaking: Occasion | null;
}

export const NEW_ANNOUNCER: Announcer = {
  saidAt: new Map(),
  missingIds: [],
  speaking: null,
};

export function isSpoken({ kind }: Call, voice: VoiceLevel): boolean {
  return voice === 'all' || (voice === 'alerts' && !DIRECTIONS.includes(kind));
}

function occasionsIn(
  scene: Scene,
  { saidAt, missingIds }: Announcer,
  now: number
): Occasion[] {
  const { guide, guidance, group, isPaused, looksAfterGroup } = scene;
  const wasSaid = ({ key, againAfterMs }: Omit<Occasion, 'call'>): boolean =>
    now - (saidAt.get(key) ?? -Infinity) < (againAfterMs ?? Infinity);
  const mySignal = group.riders.get(group.myId)?.latest.signal;
  const hearsGroup = group.isOnline && mySignal !== 'goingHome';
  const { motion } = guide;
  const followed = guide.detour ? guide.detour.followed : guide.route;
  const hearsTurns =
    motion !== null &&
    motion.speedKmh > 0 &&
    motion.rest === null &&
    followed?.progress.strayFixes === 0 &&
    (mySignal !== 'goingHome' || guide.detour !== null);

  const occasions = sosOccasions(scene);
  if (!isPaused) {
    occasions.push(...wayOccasions(scene, wasSaid, now));
    if (hearsTurns && guidance?.kind === 'onLine') {
      occasions.push(...turnOccasions(guidance.cues, motion.speedKmh, wasSaid));
    }
  }
  if (hearsGroup) {
    occasions.push(...groupOccasions(group, now));
    if (looksAfterGroup) {
      occasions.push(...leaderOccasions(group, missingIds, now));
    }
  }
  return occasions.filter(occasion => !wasSaid(occasion));
}

function rankOf({ call }: Occasion): number {
  return ORDER.indexOf(call.kind);
}

function keysOf({ key, covers = [] }: Occasion): string[] {
  return [key, ...covers];
}

function begin(
  { saidAt: before, missingIds, speaking: cutOff }: Announcer,
  occasion: Occasion,
  now: number
): Announcer {
  const saidAt = new Map(before);
  // What was cut off is said again afterwards, if it is still true.
  for (const key of cutOff ? keysOf(cutOff) : []) saidAt.delete(key);
  for (const key of keysOf(occasion)) saidAt.set(key, now);
  return { saidAt, missingIds, speaking: occasion };
}

/**
 * The call to make now, if any. It ends whatever is being said. A call that the
 * voice level leaves unspoken is given all the same, since it may have a tone.
 */
export function nextCall(
  announcer: Announcer,
  scene: Scene,
  now: number
): { announcer: Announcer; call: Call | null } {
  const { speaking } = announcer;
  const [occasion] = occasionsIn(scene, announcer, now).sort(
    (a, b) => rankOf(a) - rankOf(b)
  );
  if (!occasion) return { announcer, call: null };
  const { call } = occasion;
  const mayBegin =
    !speaking ||
    (INTERRUPTING.includes(call.kind) &&
      isSpoken(call, scene.voice) &&
      rankOf(occasion) < rankOf(speaking));
  if (!mayBegin) return { announcer, call: null };
  return { announcer: begin(announcer, occasion, now), call };
}

/** The last call has been heard to its end. */
export function finishCall(announcer: Announcer): Announcer {
  const call = announcer.speaking?.call;
  const lostIds =
    call && 'userIds' in call && LOSSES.includes(call.kind) ? call.userIds : [];
  const missingIds =
    call?.kind === 'together' ? [] : [...announcer.missingIds, ...lostIds];
  return { ...announcer, missingIds, speaking: null };
}
