// The whole group at a glance: "9 together, 2 at 1 min, 1 may need help".

import { secondsToRide } from '../../guidance/motion';
import {
  bunchesOf,
  chaserOf,
  gapBetween,
  largestOf,
  type Bunch,
} from '../bunches';
import type { LiveGroup } from '../liveGroup';
import { currentRollCall } from '../rollCall';
import { markerKindOf, type RiderMarkerKind } from './markers';
import type { RiderView } from './riderViews';

/** Keeps a small gap from filling the whole strip. */
const SHORTEST_STRIP_M = 1000;
const OFF_THE_SCALE: RiderMarkerKind[] = ['noGps', 'late', 'goingHome'];

export interface StripBunch {
  kind: RiderMarkerKind;
  /** The largest bunch of riders who are well: the one that is "together". */
  isMain: boolean;
  userIds: string[];
  /** The open road between it and the main bunch; negative behind it. */
  gapM: number;
  gapSeconds: number;
  /** From 0 at the back of the strip to 1 at its front. */
  at: number;
}

export interface GroupStrip {
  /** From the front to the back. */
  bunches: StripBunch[];
  /** One entry for each rider who is counted in the sentence but not drawn. */
  offScale: RiderMarkerKind[];
  /** Where the regroup point that the group is making for lies. */
  regroupAt: number | null;
}

type BunchOfKind = Bunch & { kind: RiderMarkerKind };

function middleOf({ front, back }: Bunch): number {
  return (front.placeM + back.placeM) / 2;
}

function bunchesByKind(
  { located, standings }: LiveGroup,
  kinds: Map<string, RiderMarkerKind>
): BunchOfKind[] {
  const riders = [...located.values()];
  return [...new Set(kinds.values())]
    .filter(kind => kind !== 'outOfDate' && !OFF_THE_SCALE.includes(kind))
    .flatMap(kind => {
      const alike = riders.filter(({ userId }) => kinds.get(userId) === kind);
      return bunchesOf(alike, standings).map(bunch => ({ ...bunch, kind }));
    })
    .sort((a, b) => b.front.placeM - a.front.placeM);
}

export function groupStrip(group: LiveGroup, riders: RiderView[]): GroupStrip {
  const kinds = new Map(
    riders
      .filter(({ isOutOfDate }) => !isOutOfDate)
      .map(rider => [rider.userId, markerKindOf(rider)])
  );
  const offScale = [...kinds.values()].filter(kind =>
    OFF_THE_SCALE.includes(kind)
  );
  const bunches = bunchesByKind(group, kinds);
  const main =
    largestOf(bunches.filter(({ kind }) => kind === 'riders')) ??
    largestOf(bunches);
  if (!main) return { bunches: [], offScale, regroupAt: null };

  const regroupM = currentRollCall(group.rollCalls)?.alongM ?? null;
  const places = bunches.map(middleOf).concat(regroupM ?? []);
  const backM = Math.min(...places);
  const spanM = Math.max(...places) - backM;
  const stripM = Math.max(spanM, SHORTEST_STRIP_M);
  const onStrip = (placeM: number): number =>
    (placeM - backM + (stripM - spanM) / 2) / stripM;

  return {
    bunches: bunches.map(bunch => {
      const gapM = gapBetween(main, bunch);
      return {
        kind: bunch.kind,
        isMain: bunch === main,
        userIds: bunch.members.map(({ rider }) => rider.userId),
        gapM,
        gapSeconds: secondsToRide(chaserOf(main, bunch).motion, gapM),
        at: onStrip(middleOf(bunch)),
      };
    }),
    offScale,
    regroupAt: regroupM === null ? null : onStrip(regroupM),
  };
}
