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

export interface PhoneParts {
  findWays: FindWays;
  secondsToSay(call: Call): number;
}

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

export function createPocket(
  { myId, looksAfterGroup }: { myId: string; looksAfterGroup: boolean },
  route: PreparedRoute,
  { findWays, secondsToSay }: PhoneParts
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
      if (next.call) speaksUntil = now + secondsToSay(next.call) * SECOND_MS;
      return next.call;
    },
  };
}
