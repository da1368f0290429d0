// Makes a plan of a line that a rider brings. Its shape stays as it is.

import {
  distancesAlong,
  shiftSpan,
  turnsOf,
  type LatLng,
  type RoutePlan,
  type Span,
  type Turn,
} from '@softpedal/shared';
import { gapsNoted, splitAtGaps } from '../../lines/gaps';
import { readGivenLine, type GivenLine } from '../../lines/givenLine';
import type { Heights } from '../../lines/points';
import { toPlan, type RoadFacts } from '../course/course';
import type { Valhalla } from '../valhalla/valhalla';
import { matchLine } from './matchLine';

/** Piece by piece, so that no road is guessed across a gap. */
async function matchPieces(
  valhalla: Valhalla,
  pieces: LatLng[][],
  gaps: Span[]
): Promise<RoadFacts> {
  const found: RoadFacts = { cues: [], stretches: [] };
  for (const [index, piece] of pieces.entries()) {
    const startM = gaps[index - 1]?.toM ?? 0;
    const { cues, stretches } = await matchLine(valhalla, piece);
    for (const cue of cues) {
      found.cues.push({ ...cue, alongM: startM + cue.alongM });
    }
    for (const stretch of stretches) {
      found.stretches.push(shiftSpan(stretch, startM));
    }
  }
  return found;
}

function givenTurns({ steps = [] }: GivenLine): Turn[] {
  return steps
    .flatMap(turnsOf)
    .filter(({ manoeuvre }) => manoeuvre !== 'arrive' && manoeuvre !== 'stop')
    .map(({ manoeuvre, roadName, exit, alongM }) => ({
      manoeuvre,
      roadName,
      exit,
      alongM,
    }));
}

/** A plan with no heights lists every point at 0 m. */
function givenHeights({ elevations = [] }: GivenLine): Heights {
  return elevations.some(Boolean) ? elevations : [];
}

export async function describeLine(
  valhalla: Valhalla | null,
  line: GivenLine
): Promise<RoutePlan> {
  const points = readGivenLine(line);
  const distances = distancesAlong(points);
  const gaps = gapsNoted(distances, line.notes);
  const { cues, stretches } = valhalla
    ? await matchPieces(valhalla, splitAtGaps(points, distances, gaps), gaps)
    : { cues: [], stretches: [] };
  const terrain = await valhalla?.heightsAt(points);
  const given = givenHeights(line);
  return toPlan({
    points,
    heights: points.map((_, index) => terrain?.[index] ?? given[index] ?? null),
    cues: cues.length > 0 ? cues : givenTurns(line),
    stretches: [
      ...stretches,
      ...gaps.map(gap => ({ ...gap, kind: 'gap' as const })),
    ],
  });
}
