// Finds the roads under a line that was drawn elsewhere, and carries their cues
// and stretches over to that line. Parts that follow no road of ours get none.

import {
  distancesAlong,
  indexAlong,
  metresBetween,
  pointAlong,
  type LatLng,
} from '@softpedal/shared';
import { roundToPolyline, thin } from '../../lines/points';
import { isInside } from '../../region';
import type { RoadFacts } from '../course/course';
import { edgesUnder } from '../course/edges';
import { stretchesOf } from '../course/stretches';
import { cuesAlong } from '../cues/cuesAlong';
import type { Valhalla } from '../valhalla/valhalla';

/** Short parts keep Valhalla quick, and a failed match costs only its own part. */
const PART_M = 20_000;
/** Parts overlap, so that a turn at the end of one is not missed. */
const OVERLAP_M = 500;
const POINT_EVERY_M = 25;
const SEARCH_STEP_M = 5;
const SAME_ROAD_M = 60;
/** Decides between two passes of one place: 20 m along count as 1 m aside. */
const DRIFT_WEIGHT = 0.05;

interface Line {
  points: LatLng[];
  distances: number[];
}

interface Mark extends LatLng {
  alongM: number;
}

/** Where between `fromM` and `toM` the line passes a place, if it does. */
function findPass(
  { points, distances }: Line,
  place: LatLng,
  { fromM, expectedM, toM }: Record<'fromM' | 'expectedM' | 'toM', number>
): number | null {
  let bestM: number | null = null;
  let bestScore = Infinity;
  let alongM = fromM;
  while (alongM <= toM && (alongM - expectedM) * DRIFT_WEIGHT < bestScore) {
    const asideM = metresBetween(place, pointAlong(points, distances, alongM));
    const score = asideM + Math.abs(alongM - expectedM) * DRIFT_WEIGHT;
    if (asideM <= SAME_ROAD_M && score < bestScore) {
      bestM = alongM;
      bestScore = score;
    }
    alongM += Math.max(SEARCH_STEP_M, asideM - SAME_ROAD_M);
  }
  return bestM;
}

/** For each cue and stretch end: from metres along the road to metres along the line. */
function alignToLine(
  road: RoadFacts & { points: LatLng[] },
  line: Line,
  startM: number,
  toM: number
): Map<number, number> {
  const roadDistances = distancesAlong(road.points);
  const wanted = new Set([
    ...road.cues.map(cue => cue.alongM),
    ...road.stretches.flatMap(stretch => [stretch.fromM, stretch.toM]),
  ]);
  const onLine = new Map<number, number>();
  let fromM = startM;
  let lastRoadM = 0;
  for (const roadM of [...wanted].sort((a, b) => a - b)) {
    const place = pointAlong(road.points, roadDistances, roadM);
    const expectedM = fromM + roadM - lastRoadM;
    const lineM = findPass(line, place, { fromM, expectedM, toM });
    if (lineM === null) continue;
    onLine.set(roadM, lineM);
    fromM = lineM;
    lastRoadM = roadM;
  }
  return onLine;
}

async function matchPart(
  valhalla: Valhalla,
  line: Line,
  marks: Mark[]
): Promise<RoadFacts> {
  const found: RoadFacts = { cues: [], stretches: [] };
  const [first] = marks;
  const last = marks.at(-1);
  if (!first || !last || first === last) return found;

  for (const matched of await valhalla.match(marks)) {
    const edges = await edgesUnder(valhalla, matched);
    const road = {
      points: matched.map(roundToPolyline),
      cues: cuesAlong(edges),
      stretches: stretchesOf(edges),
    };
    const startM = found.stretches.at(-1)?.toM ?? first.alongM;
    const onLine = alignToLine(road, line, startM, last.alongM);
    for (const cue of road.cues) {
      const alongM = onLine.get(cue.alongM);
      if (alongM !== undefined) found.cues.push({ ...cue, alongM });
    }
    for (const stretch of road.stretches) {
      const fromM = onLine.get(stretch.fromM);
      const toM = onLine.get(stretch.toM);
      if (fromM === undefined || toM === undefined) continue;
      found.stretches.push({ ...stretch, fromM, toM });
    }
  }
  return found;
}

export async function matchLine(
  valhalla: Valhalla,
  points: LatLng[]
): Promise<RoadFacts> {
  const line = { points, distances: distancesAlong(points) };
  const marks = thin(
    points.map(({ lat, lng }, index) => ({
      lat,
      lng,
      alongM: line.distances[index] ?? 0,
    })),
    POINT_EVERY_M
  );
  const markDistances = marks.map(mark => mark.alongM);
  const found: RoadFacts = { cues: [], stretches: [] };

  for (let fromM = 0; fromM < (markDistances.at(-1) ?? 0); fromM += PART_M) {
    const toM = fromM + PART_M;
    const part = marks
      .slice(
        indexAlong(markDistances, fromM - OVERLAP_M),
        indexAlong(markDistances, toM + OVERLAP_M) + 2
      )
      .filter(isInside(valhalla.region));
    const { cues, stretches } = await matchPart(valhalla, line, part);
    found.cues.push(
      ...cues.filter(cue => cue.alongM >= fromM && cue.alongM < toM)
    );
    found.stretches.push(
      ...stretches
        .filter(stretch => stretch.fromM < toM && stretch.toM > fromM)
        .map(stretch => ({
          kind: stretch.kind,
          fromM: Math.max(stretch.fromM, fromM),
          toM: Math.min(stretch.toM, toM),
        }))
    );
  }
  return found;
}
