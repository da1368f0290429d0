// Whether a rider could go wrong at a junction, and what to tell them there.

import { degreesTurned, type Manoeuvre } from '@softpedal/shared';
import type { RiddenEdge } from '../course/edges';
import type { Branch, Way } from '../valhalla/answers';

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
const THROUGH_CLASSES = /^(trunk|primary|secondary|tertiary)$/;
const STREET_USES = /^(road|ramp|turn_channel|culdesac|\w+_street)$/;
const YARD_USES = /^(driveway|parking_aisle|drive_through|alley|steps)$/;

/** A branch as the rider sees it on the way in. */
interface Option {
  degrees: number;
  rank: number;
  isOpen: boolean;
  hasSameName: boolean;
}

function rankOf({ use, road_class }: Way): number {
  if (YARD_USES.test(use)) return RANK.yard;
  if (!STREET_USES.test(use)) return RANK.path;
  return THROUGH_CLASSES.test(road_class) ? RANK.throughRoad : RANK.street;
}

function leadsAway(passage: Branch['cyclability']): boolean {
  return passage === 'forward' || passage === 'both';
}

/** Of a roundabout. Signs count the roads that leave it, and not the paths. */
export function exitsAtEndOf(edge: RiddenEdge): number {
  const vehicle = rankOf(edge) >= RANK.street ? 'driveability' : 'cyclability';
  return edge.branches.filter(
    branch => leadsAway(branch[vehicle]) && rankOf(branch) > RANK.yard
  ).length;
}

function degreesBetween(into: RiddenEdge, out: RiddenEdge | Branch): number {
  return degreesTurned(into.end_heading, out.begin_heading);
}

export function turnBetween(into: RiddenEdge, out: RiddenEdge): Manoeuvre {
  const degrees = degreesBetween(into, out);
  const size = Math.abs(degrees);
  if (size > BACK) return 'uTurn';
  if (size > SHARP) return degrees > 0 ? 'sharpRight' : 'sharpLeft';
  if (size > TURN) return degrees > 0 ? 'right' : 'left';
  if (size > SLIGHT) return degrees > 0 ? 'slightRight' : 'slightLeft';
  return 'straight';
}

/** A street counts even if it is no entry, since a rider may not see the sign. */
function optionsAtEndOf(into: RiddenEdge): Option[] {
  return into.branches
    .map(branch => ({
      degrees: degreesBetween(into, branch),
      rank: rankOf(branch),
      isOpen: leadsAway(branch.cyclability),
      hasSameName: Boolean(into.names) && branch.from_edge_name_consistency,
    }))
    .filter(({ isOpen, rank }) => isOpen || rank >= RANK.street);
}

/** A road's name, rather than its number. */
export function nameOf({ names = [] }: RiddenEdge): string | null {
  return names.find(name => !/\d/.test(name)) ?? names[0] ?? null;
}

function isSameRoad(into: RiddenEdge, out: RiddenEdge): boolean {
  if (rankOf(into) !== rankOf(out)) return false;
  if (!into.names && !out.names) return into.use === out.use;
  return into.names?.some(name => out.names?.includes(name)) ?? false;
}

/** A bend in the road needs no cue, unless another way lies more ahead. */
function isTurnInDoubt(into: RiddenEdge, out: RiddenEdge): boolean {
  const options = optionsAtEndOf(into);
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
function cueAhead(into: RiddenEdge, out: RiddenEdge): Manoeuvre | null {
  const ours = degreesBetween(into, out);
  const rivals = optionsAtEndOf(into).filter(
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
export function cueAtJunction(
  into: RiddenEdge,
  out: RiddenEdge
): Manoeuvre | null {
  const size = Math.abs(degreesBetween(into, out));
  if (size <= TURN) return cueAhead(into, out);
  return size > BACK || isTurnInDoubt(into, out)
    ? turnBetween(into, out)
    : null;
}
