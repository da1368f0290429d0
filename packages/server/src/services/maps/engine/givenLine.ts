// Makes a plan of a line that a rider brings. Its shape stays as it is.

import {
  decodeLine,
  distancesAlong,
  turnsOf,
  type LatLng,
  type NewRoute,
  type RoutePlan,
  type Turn,
} from '@softpedal/shared';
import { invalidField } from '../../../helpers/errors';
import {
  lengthOf,
  refuseIfTooLong,
  toPlan,
  type Course,
  type Heights,
} from './course';
import type { Span } from './edges';
import { gapsNoted, splitAtGaps } from './gaps';
import { matchLine } from './matchLine';
import type { Valhalla } from './valhalla';

export interface GivenLine extends Pick<NewRoute, 'notes' | 'steps'> {
  polyline: string;
  /** Used only where we have no terrain. */
  elevations?: Heights;
}

export function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function readGivenLine({ polyline, elevations }: GivenLine): LatLng[] {
  const points = decodeLine(polyline);
  const lengthM = lengthOf(points);
  if (lengthM === 0 || !points.every(isOnEarth)) {
    throw invalidField('polyline', 'not a line of two or more places');
  }
  if (elevations && elevations.length !== points.length) {
    throw invalidField(
      'elevations',
      'give one height for each point of the line'
    );
  }
  refuseIfTooLong(lengthM);
  return points;
}

/** Piece by piece, so that no road is guessed across a gap. */
async function matchPieces(
  valhalla: Valhalla,
  pieces: LatLng[][],
  gaps: Span[]
): Promise<Omit<Course, 'points'>> {
  const found: Omit<Course, 'points'> = { cues: [], stretches: [] };
  for (const [index, piece] of pieces.entries()) {
    const startM = gaps[index - 1]?.toM ?? 0;
    const { cues, stretches } = await matchLine(valhalla, piece);
    for (const cue of cues) {
      found.cues.push({ ...cue, alongM: startM + cue.alongM });
    }
    for (const { kind, fromM, toM } of stretches) {
      found.stretches.push({ kind, fromM: startM + fromM, toM: startM + toM });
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
  const heights = givenHeights(line);
  return toPlan(
    {
      points,
      cues: cues.length > 0 ? cues : givenTurns(line),
      stretches: [...stretches, ...gaps],
    },
    points.map((_, index) => terrain?.[index] ?? heights[index] ?? null)
  );
}
