// Whether a rider could go wrong at a junction, and what to tell them there.

import { degreesTurned, type Manoeuvre } from '@softpedal/shared';
import type { RiddenEdge } from '../course/edges';
import type { Branch, Edge, RoadSort } from '../valhalla/answers';

/** In degrees, where each sort of turn begins. */
const SLIGHT = 25;
const TURN = 45;
const SHARP = 135;
const BACK = 170;
/** A branch that bends at most this much more than the route could pass for it. */
const LOOKS_ALIKE = 32;
/** Two ways that part by more are no fork. */
const FORK = 70;

const RANK = { yard: 0, path: 1, street: 2, throughRoad: 3 };
const THROUGH_CLASSES = new Set(['trunk', 'primary', 'secondary', 'tertiary']);
const STREET_USES = new Set([
  'road',
  'ramp',
  'turn_channel',
  'culdesac',
  'living_street',
  'cycle_street',
]);
const YARD_USES = new Set([
  'driveway',
  'parking_aisle',
  'drive_through',
  'alley',
  'steps',
]);

/** A branch as the rider sees it on the way in. */
interface Option {
  degrees: number;
  rank: number;
  isOpen: boolean;
  hasSameName: boolean;
}

function rankOf({ use, road_class }: RoadSort): number {
  if (YARD_USES.has(use)) return RANK.yard;
  if (!STREET_USES.has(use)) return RANK.path;
  return THROUGH_CLASSES.has(road_class) ? RANK.throughRoad : RANK.street;
}

function leadsAway(direction: Branch['cyclability']): boolean {
  return direction === 'forward' || direction === 'both';
}

/** Of a roundabout. Signs count the roads that leave it, and not the paths. */
export function exitsAtEndOf({ road, branches }: RiddenEdge): number {
  const vehicle = rankOf(road) >= RANK.street ? 'driveability' : 'cyclability';
  return branches.filter(
    branch => leadsAway(branch[vehicle]) && rankOf(branch) > RANK.yard
  ).length;
}

function degreesBetween(into: Edge, out: Edge | Branch): number {
  return degreesTurned(into.end_heading, out.begin_heading);
}

export function turnBetween(into: Edge, out: Edge): Manoeuvre {
  const degrees = degreesBetween(into, out);
  const size = Math.abs(degrees);
  if (size > BACK) return 'uTurn';
  if (size > SHARP) return degrees > 0 ? 'sharpRight' : 'sharpLeft';
  if (size > TURN) return degrees > 0 ? 'right' : 'left';
  if (size > SLIGHT) return degrees > 0 ? 'slightRight' : 'slightLeft';
  return 'straight';
}

/** A street counts even if it is no entry, since a rider may not see the sign. */
function optionsAtEndOf({ road, branches }: RiddenEdge): Option[] {
  return branches
    .map(branch => ({
      degrees: degreesBetween(road, branch),
      rank: rankOf(branch),
      isOpen: leadsAway(branch.cyclability),
      hasSameName: Boolean(road.names) && branch.from_edge_name_consistency,
    }))
    .filter(({ isOpen, rank }) => isOpen || rank >= RANK.street);
}

/** A road's name, rather than its number. */
export function nameOf({ names = [] }: Edge): string | null {
  return names.find(name => !/\d/.test(name)) ?? names[0] ?? null;
}

function isSameRoad(into: Edge, out: Edge): boolean {
  if (rankOf(into) !== rankOf(out)) return false;
  if (!into.names && !out.names) return into.use === out.use;
  return into.names?.some(name => out.names?.includes(name)) ?? false;
}

/** A bend in the road needs no cue, unless another way lies more ahead. */
function isTurnInDoubt(into: Edge, out: Edge, options: Option[]): boolean {
  if (!isSameRoad(into, out)) return options.length > 0;
  const leastRank = Math.min(rankOf(out), RANK.street);
  // A road's number runs on round street corners, where no rider can see it.
  if (nameOf(into) !== nameOf(out))
    return options.some(({ rank }) => rank >= leastRank);
  const size = Math.abs(degreesBetween(into, out));
  return options.some(
    ({ rank, degrees }) =>
      rank >= leastRank && Math.abs(degrees) < size + LOOKS_ALIKE
  );
}

/** Where the route goes more or less ahead. */
function cueAhead(into: Edge, out: Edge, options: Option[]): Manoeuvre | null {
  const ours = degreesBetween(into, out);
  const rivals = options.filter(
    ({ isOpen, rank }) => isOpen && rank >= rankOf(out)
  );
  const prong = rivals.find(
    ({ degrees }) =>
      Math.abs(degrees) < Math.abs(ours) + LOOKS_ALIKE &&
      Math.abs(degrees - ours) <= FORK
  );
  if (prong) return ours > prong.degrees ? 'keepRight' : 'keepLeft';
  if (isSameRoad(into, out)) return null;

  const leavesRoad = rivals.some(
    ({ hasSameName, rank }) =>
      hasSameName || Math.min(rank, rankOf(into)) > rankOf(out)
  );
  const veers = rivals.length > 0 && Math.abs(ours) > SLIGHT;
  return leavesRoad || veers ? turnBetween(into, out) : null;
}

/** Null where the way on is plain. */
export function cueAtEndOf(edge: RiddenEdge, out: Edge): Manoeuvre | null {
  const into = edge.road;
  const options = optionsAtEndOf(edge);
  const size = Math.abs(degreesBetween(into, out));
  const turn = turnBetween(into, out);
  // At a mini-roundabout no road runs through, so every way out needs a cue.
  const ifPlain = edge.endsAtMiniRoundabout && options.length > 0 ? turn : null;
  if (size <= TURN) return cueAhead(into, out, options) ?? ifPlain;
  return size > BACK || isTurnInDoubt(into, out, options) ? turn : ifPlain;
}
