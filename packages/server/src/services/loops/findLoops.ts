// Finds loops. It routes short links between corners around the start, sketches
// loops out of those links, and then routes the best few sketches in full.

import type { Loop } from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { toRoutingPoints } from '../routes/planRoute';
import { cornersAround, type Corner } from './corners';
import { footprintOf } from './footprint';
import { linkCorners, type Link } from './links';
import { nameLoop } from './nameLoop';
import { pickDifferent, withoutSeen } from './pickDifferent';
import { planSketches, type PlannedLoop } from './planSketches';
import { sketchLoops, type Sketch } from './sketchLoops';
import { fitsLength, type Wish } from './wish';

const LOOP_COUNT = 3;
/** How far from the start a loop gets, as a share of its length. */
const REACH_SHARE = 0.32;
const LONGEST_REACH_M = 50_000;
/** Where no loop is as short as was asked, ever longer ones are sought up to this. */
const LONGEST_INSTEAD_M = 40_000;
const LONGER_EACH_TRY = 1.6;
const SHORTER_EACH_TRY = 0.75;
const PLANNING_ROUNDS = 2;
const BEARABLE_LETDOWN = 0.15;

/**
 * Those of the wished length or, if the best has another, of that one. A map's
 * longest loops are much alike, so a pick that is unlike them would be far shorter.
 */
function ofOneLength<Choice extends Sketch>(
  sketches: Choice[],
  wish: Wish
): Choice[] {
  const [best] = pickDifferent(sketches, 1);
  const aim = best && !fitsLength(best.tally, wish) ? best.tally : wish;
  return sketches.filter(({ tally }) => fitsLength(tally, aim));
}

/** A loop of another length is offered only where none fits. */
function worthOffering(planned: PlannedLoop[], wish: Wish): PlannedLoop[] {
  const fitting = planned.filter(({ tally }) => fitsLength(tally, wish));
  return fitting.length > 0 ? fitting : ofOneLength(planned, wish);
}

/** A sketch takes each way back to be the way there, so its plan may let it down. */
async function planBest(
  context: TaskContext,
  sketches: Sketch[],
  wish: Wish
): Promise<PlannedLoop[]> {
  const seen = wish.unlike.map(polyline =>
    footprintOf({ polyline }, wish.start)
  );
  const unseen = withoutSeen(ofOneLength(sketches, wish), seen);
  const tried: Sketch[] = [];
  const planned: PlannedLoop[] = [];
  for (let round = 0; round < PLANNING_ROUNDS; round++) {
    const good = withoutSeen(worthOffering(planned, wish), seen).filter(
      ({ letdown }) => letdown <= BEARABLE_LETDOWN
    );
    const next = pickDifferent(unseen, LOOP_COUNT - good.length, tried);
    if (next.length === 0) break;
    tried.push(...next);
    planned.push(...(await planSketches(context, next, wish)));
  }
  return pickDifferent(
    withoutSeen(worthOffering(planned, wish), seen),
    LOOP_COUNT
  );
}

/** Failing the wish itself: loops of the nearest length, or else with no café. */
function sketchNearest(start: Corner, links: Link[], wish: Wish): Sketch[] {
  const sketches = sketchLoops(start, links, wish);
  const someFit = sketches.some(({ tally }) => fitsLength(tally, wish));
  if (someFit || !wish.withStop) return sketches;

  const plain = sketchLoops(start, links, { ...wish, withStop: false });
  const [nearest] = pickDifferent(plain, 1);
  if (!nearest || fitsLength(nearest.tally, wish))
    return [...sketches, ...plain];
  const { distanceM } = nearest.tally;
  const withCafe = sketchLoops(start, links, { ...wish, distanceM });
  return withCafe.length > 0 ? withCafe : plain;
}

/** The length to try when none was found, or null to give up. */
function lengthInstead({ distanceM }: Wish, sketches: Sketch[]): number | null {
  const longerM = distanceM * LONGER_EACH_TRY;
  if (longerM <= LONGEST_INSTEAD_M) return longerM;
  // A map's longest sketches repeat so much road that their plans are turned down.
  const [best] = pickDifferent(sketches, 1);
  const sketchedM = best?.tally.distanceM ?? 0;
  const shorterM = Math.min(distanceM * SHORTER_EACH_TRY, sketchedM);
  return shorterM > LONGEST_INSTEAD_M ? shorterM : null;
}

async function searchLoops(
  context: TaskContext,
  wish: Wish
): Promise<PlannedLoop[]> {
  const reachM = Math.min(wish.distanceM * REACH_SHARE, LONGEST_REACH_M);
  const [start = wish.start] = await context.askMaps(
    'snap',
    await toRoutingPoints(context, [wish.start])
  );
  const corners = await cornersAround(context, start, reachM, wish);
  const links = await linkCorners(context, start, corners, wish.start);
  const sketches = sketchNearest(start, links, wish);
  const found = await planBest(context, sketches, wish);
  if (found.length > 0) return found;

  const distanceM = lengthInstead(wish, sketches);
  return distanceM ? searchLoops(context, { ...wish, distanceM }) : [];
}

/** A task. The best loop comes first. */
export async function findLoops(
  context: TaskContext,
  wish: Wish
): Promise<Loop[]> {
  const loops: Loop[] = [];
  for (const { loop, tally } of await searchLoops(context, wish)) {
    const name = await nameLoop(context, wish.start, loop, loops);
    loops.push({ ...loop, ...name, fitsLength: fitsLength(tally, wish) });
  }
  return loops;
}
