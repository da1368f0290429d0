// One rider's phone in a replay: the app's rules, with a voice that takes time.

import {
  finishCall,
  guidanceOf,
  guideAlong,
  isMySignalOver,
  lacksWayTo,
  NEW_ANNOUNCER,
  NEW_GUIDE,
  nextCall,
  planDetour,
  SECOND_MS,
  startLiveGroup,
  takeDetour,
  updateGuide,
  updateLiveGroup,
  type Call,
  type FindWays,
  type Guide,
  type LiveRider,
  type PreparedRoute,
  type Signal,
} from '../../src';
import type { Reading } from './noise';

const SENTENCE_MS = 4 * SECOND_MS;
const FEW_WORDS_MS = 2 * SECOND_MS;

export interface Pocket {
  guide(): Guide;
  isSignalOver(now: number): boolean;
  /** One second. Answers what the voice begins to say in it. */
  tick(
    mine: Reading & { signal?: Signal },
    riders: LiveRider[],
    now: number
  ): Promise<Call | null>;
}

function timeToSay(call: Call): number {
  const isShort =
    call.kind === 'turn' ? call.isReminder : Object.keys(call).length === 1;
  return isShort ? FEW_WORDS_MS : SENTENCE_MS;
}

export function createPocket(
  { myId, looksAfterGroup }: { myId: string; looksAfterGroup: boolean },
  route: PreparedRoute,
  findWays: FindWays
): Pocket {
  let guide = guideAlong(NEW_GUIDE, route);
  let group = startLiveGroup(myId, route);
  let announcer = NEW_ANNOUNCER;
  let speaksUntil = 0;

  return {
    guide: () => guide,
    isSignalOver: now => isMySignalOver(group, now),
    async tick({ signal, ...reading }, riders, now) {
      const fix = { ...reading, t: now };
      const mine = { status: 'riding', signal, fix } as const;
      guide = updateGuide(guide, fix, now);
      group = updateLiveGroup(group, { riders, mine }, now);
      const destination = lacksWayTo(guide, now);
      if (destination) {
        const facts = { guide, group, myKmh: 26, band: null, findWays };
        const detour = await planDetour(destination, facts, now);
        if (detour) guide = takeDetour(guide, detour, now);
      }

      if (announcer.speaking && now >= speaksUntil) {
        announcer = finishCall(announcer);
      }
      const scene = {
        guide,
        group,
        looksAfterGroup,
        guidance: guidanceOf(guide, now),
        voice: 'all',
        isPaused: false,
        openedSosIds: [],
      } as const;
      const next = nextCall(announcer, scene, now);
      announcer = next.announcer;
      if (next.call) speaksUntil = now + timeToSay(next.call);
      return next.call;
    },
  };
}
