// The whole group at a glance: "9 together, 2 at 1 min, 1 may need help".

import type { LiveGroup } from './liveGroup';
import { markerKindOf, type RiderMarkerKind } from './markers';
import { secondsToRide, type Motion } from './motion';
import type { RiderView } from './riderViews';
import type { RollCall } from './rollCall';

/** About 20 seconds of riding. */
const SPLIT_M = 150;
/** Keeps a small gap from filling the whole strip. */
const SHORTEST_STRIP_M = 1000;

export interface Bunch {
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
  bunches: Bunch[];
  /** The first regroup point on the route that somebody has yet to leave. */
  regroup: { pointId: string; at: number } | null;
}

interface Member {
  placeM: number;
  motion: Motion;
}

interface Run {
  kind: RiderMarkerKind;
  userIds: string[];
  front: Member;
  back: Member;
}

function splitIntoRuns(group: LiveGroup, riders: RiderView[]): Run[] {
  const members = riders
    .flatMap(rider => {
      const standing = group.standings.byRider.get(rider.userId);
      const motion = group.riders.get(rider.userId)?.motion;
      return standing && motion && !rider.isOutOfDate
        ? { rider, motion, placeM: standing.placeM }
        : [];
    })
    .sort((a, b) => b.placeM - a.placeM);

  const runs: Run[] = [];
  const latest = new Map<RiderMarkerKind, Run>();
  for (const member of members) {
    const kind = markerKindOf(member.rider);
    let run = latest.get(kind);
    if (!run || run.back.placeM - member.placeM > SPLIT_M) {
      run = { kind, userIds: [], front: member, back: member };
      runs.push(run);
      latest.set(kind, run);
    }
    run.userIds.push(member.rider.userId);
    run.back = member;
  }
  return runs;
}

/** A gap is timed at the pace of whoever has to close it. */
function gapBetween(main: Run, run: Run): Pick<Bunch, 'gapM' | 'gapSeconds'> {
  const aheadM = run.back.placeM - main.front.placeM;
  const behindM = main.back.placeM - run.front.placeM;
  if (aheadM > 0)
    return {
      gapM: aheadM,
      gapSeconds: secondsToRide(main.front.motion, aheadM),
    };
  if (behindM > 0)
    return {
      gapM: -behindM,
      gapSeconds: -secondsToRide(run.front.motion, behindM),
    };
  return { gapM: 0, gapSeconds: 0 };
}

function middleOf({ front, back }: Run): number {
  return (front.placeM + back.placeM) / 2;
}

function byClaimToBeMain(a: Run, b: Run): number {
  return (
    Number(b.kind === 'riders') - Number(a.kind === 'riders') ||
    b.userIds.length - a.userIds.length
  );
}

export function groupStrip(
  group: LiveGroup,
  riders: RiderView[],
  rollCalls: RollCall[]
): GroupStrip {
  const runs = splitIntoRuns(group, riders);
  const [main] = [...runs].sort(byClaimToBeMain);
  if (!main) return { bunches: [], regroup: null };
  const [regroup] = rollCalls
    .filter(({ here, due }) => here.length + due.length > 0)
    .flatMap(({ pointId, alongM }) =>
      alongM === null ? [] : { pointId, alongM }
    )
    .sort((a, b) => a.alongM - b.alongM);

  const places = runs.map(middleOf).concat(regroup?.alongM ?? []);
  const backM = Math.min(...places);
  const spanM = Math.max(...places) - backM;
  const stripM = Math.max(spanM, SHORTEST_STRIP_M);
  const onStrip = (placeM: number): number =>
    (placeM - backM + (stripM - spanM) / 2) / stripM;

  return {
    bunches: runs.map(run => ({
      kind: run.kind,
      isMain: run === main,
      userIds: run.userIds,
      ...gapBetween(main, run),
      at: onStrip(middleOf(run)),
    })),
    regroup: regroup
      ? { pointId: regroup.pointId, at: onStrip(regroup.alongM) }
      : null,
  };
}
