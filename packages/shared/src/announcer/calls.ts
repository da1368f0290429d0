// Everything that the voice can say, as data, and what it goes by.

import type { Guidance, Pointer } from '../guidance/guidance';
import type { Destination, Guide } from '../guidance/guide';
import type { LiveGroup } from '../live/liveGroup';
import type { Signal } from '../rides/signals';
import type { Whereabouts } from '../live/whereabouts';
import type { RouteStep } from '../routes/contracts';
import type { VoiceLevel } from '../accounts/users';

export interface RiderCall {
  kind:
    | 'sos'
    | Signal
    | 'stopped'
    | 'paused'
    | 'strayed'
    | 'split'
    | 'chasing'
    | 'mayNeedHelp'
    | 'unheard';
  userIds: string[];
  /** Null when their position, or mine, is not known. */
  where: Whereabouts | null;
}

export interface TurnCall {
  kind: 'turn';
  step: RouteStep;
  /** Null at the turn itself. */
  inM: number | null;
  /** The road has been named already. */
  isReminder: boolean;
  /** A turn that comes too soon after this one to be called in time. */
  next: RouteStep | null;
}

export type Call =
  | RiderCall
  | TurnCall
  | {
      kind:
        | 'offRoute'
        | 'backOnRoute'
        | 'wrongWay'
        | 'turnRound'
        | 'noGps'
        | 'reached'
        | 'together';
    }
  | ({ kind: 'pointer' } & Pointer)
  | {
      kind: 'detour' | 'stopAhead';
      destination: Destination;
      distanceM: number;
    }
  | { kind: 'regroup'; note?: string; where: Whereabouts | null };

/** A call that is true at this moment. It is made once for its key. */
export interface Occasion {
  call: Call;
  key: string;
  /** Keys that need no call of their own once this one has been made. */
  covers?: string[];
  /** It is made again after this long, if it is still true. */
  againAfterMs?: number;
}

export type WasSaid = (occasion: Omit<Occasion, 'call'>) => boolean;

/** The ride as one phone knows it. */
export interface Scene {
  guide: Guide;
  guidance: Guidance | null;
  group: LiveGroup;
  voice: VoiceLevel;
  isPaused: boolean;
  /** I am a leader or the back marker. */
  looksAfterGroup: boolean;
  /** The riders whose SOS I have opened. */
  openedSosIds: readonly string[];
}
