// Chooses what the voice says next. Nothing waits in a queue: each time it is
// asked, it takes the most urgent thing that is true now and has not been said.
// So no call is ever stale, and every distance is as of that moment.

import type { VoiceLevel } from '../accounts/users';
import type { Call, Occasion, Scene, WasSaid } from './calls';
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
  const { guide, group, isPaused, looksAfterGroup } = scene;
  const wasSaid: WasSaid = ({ key, againAfterMs }) =>
    now - (saidAt.get(key) ?? -Infinity) < (againAfterMs ?? Infinity);

  const occasions = sosOccasions(scene);
  if (!isPaused) {
    occasions.push(...turnOccasions(scene, wasSaid));
    occasions.push(...wayOccasions(scene, wasSaid, now));
  }
  if (group.isOnline && !guide.isGoingHome) {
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

/** The last call was cut off, so it is made again later if it is still true. */
export function abandonCall(announcer: Announcer): Announcer {
  const saidAt = new Map(announcer.saidAt);
  const { speaking } = announcer;
  for (const key of speaking ? keysOf(speaking) : []) saidAt.delete(key);
  return { ...announcer, saidAt, speaking: null };
}

function begin(before: Announcer, occasion: Occasion, now: number): Announcer {
  const saidAt = new Map(abandonCall(before).saidAt);
  for (const key of keysOf(occasion)) saidAt.set(key, now);
  return { ...before, saidAt, speaking: occasion };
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
