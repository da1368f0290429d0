// A route indexed once, so that finding where it passes a point costs the same
// however long it is.

import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  offsetBetween,
  pointBetween,
  type LatLng,
  type Offset,
} from '../geometry/distance';
import { decodeLine, distancesAlong } from '../geometry/lines';
import { projectOnto, shareAlong } from '../geometry/projection';
import type { RouteNote, RoutePlan, RouteStep } from '../routes/contracts';

const ON_ROUTE_M = 50;
const LONGEST_PIECE_M = 200;
/** Wiggles this close along the line are one pass. */
const SAME_PASS_M = 20;
const CELL_DEGREES = 0.001;
const COLUMNS = 360 / CELL_DEGREES;

/** A short straight piece of the line, with the offset to its end. */
interface Piece extends Offset {
  index: number;
  start: LatLng;
  alongM: number;
  lengthM: number;
}

export interface PreparedRoute {
  points: LatLng[];
  /** For each point, the metres from the start. */
  distances: number[];
  lengthM: number;
  steps: RouteStep[];
  notes?: RouteNote[];
  /** The steps that are planned stops. */
  stops: RouteStep[];
  /** The pieces that come within 50 m of each cell of a grid, in riding order. */
  cells: Map<number, Piece[]>;
}

/** A place where the route comes closest to a point. */
export interface Pass {
  alongM: number;
  offM: number;
}

function cellOf(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

function cellKey(row: number, column: number): number {
  return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}

function cutIntoPieces(points: LatLng[], distances: number[]): Piece[] {
  const pieces: Piece[] = [];
  points.forEach((from, index) => {
    const to = points[index + 1] ?? from;
    const fromM = distances[index] ?? 0;
    const wholeM = (distances[index + 1] ?? fromM) - fromM;
    const count = Math.ceil(wholeM / LONGEST_PIECE_M);
    const { eastM, northM } = offsetBetween(from, to);
    for (let cut = 0; cut < count; cut += 1) {
      pieces.push({
        index: pieces.length,
        start: pointBetween(from, to, cut / count),
        eastM: eastM / count,
        northM: northM / count,
        alongM: fromM + (wholeM * cut) / count,
        lengthM: wholeM / count,
      });
    }
  });
  return pieces;
}

/** The rows, or columns, that a stretch comes within 50 m of. */
function cellsSpanned(
  degrees: number,
  stretchM: number,
  metresPerDegree: number
): number[] {
  const first = cellOf(
    degrees + (Math.min(0, stretchM) - ON_ROUTE_M) / metresPerDegree
  );
  const last = cellOf(
    degrees + (Math.max(0, stretchM) + ON_ROUTE_M) / metresPerDegree
  );
  const spanned: number[] = [];
  for (let cell = first; cell <= last; cell += 1) spanned.push(cell);
  return spanned;
}

export function prepareRoute({
  polyline,
  steps,
  notes,
}: Pick<RoutePlan, 'polyline' | 'steps'> &
  Pick<PreparedRoute, 'notes'>): PreparedRoute {
  const points = decodeLine(polyline);
  const distances = distancesAlong(points);
  const cells = new Map<number, Piece[]>();
  for (const piece of cutIntoPieces(points, distances)) {
    const { lat, lng } = piece.start;
    // Columns narrow to nothing at the poles.
    const degreeEastM = Math.max(
      metresPerDegreeEast(lat),
      METRES_PER_DEGREE / 20
    );
    const columns = cellsSpanned(lng, piece.eastM, degreeEastM);
    for (const row of cellsSpanned(lat, piece.northM, METRES_PER_DEGREE)) {
      for (const column of columns) {
        const cell = cells.get(cellKey(row, column));
        if (cell) cell.push(piece);
        else cells.set(cellKey(row, column), [piece]);
      }
    }
  }
  const stops = steps.filter(step => step.manoeuvre === 'stop');
  const lengthM = distances.at(-1) ?? 0;
  return { points, distances, lengthM, steps, notes, stops, cells };
}

/** Each time that the route passes within 50 m of the point, in riding order. */
export function passesNear(route: PreparedRoute, point: LatLng): Pass[] {
  const pieces =
    route.cells.get(cellKey(cellOf(point.lat), cellOf(point.lng))) ?? [];
  const passes: Pass[] = [];
  let wasClosingIn = true;
  pieces.forEach((piece, place) => {
    const offset = offsetBetween(piece.start, point);
    const share = shareAlong(piece, offset);
    const endsRun = pieces[place + 1]?.index !== piece.index + 1;
    // A pass is where the line stops closing in on the point.
    const isClosest = (share > 0 || wasClosingIn) && (share < 1 || endsRun);
    wasClosingIn = share === 1 || endsRun;
    if (!isClosest) return;
    const { offM } = projectOnto(piece, offset);
    if (offM > ON_ROUTE_M) return;

    const pass = { alongM: piece.alongM + share * piece.lengthM, offM };
    const previous = passes.at(-1);
    if (!previous || pass.alongM - previous.alongM > SAME_PASS_M)
      passes.push(pass);
    else if (offM < previous.offM) passes[passes.length - 1] = pass;
  });
  return passes;
}
