// Joins pieces into the one line of a route, with a gap where they lie apart.

import {
  encodeLine,
  LIMITS,
  metresBetween,
  splitWhere,
  type RouteNote,
} from '@softpedal/shared';
import { lengthOf, refuseIfTooLong } from '../maps/lines/length';
import type { GivenLine } from '../maps/lines/givenLine';
import { roundToPolyline, thin } from '../maps/lines/points';
import { followsOn } from './parts';
import type { Piece } from './read/contents';

function joinClosePieces(pieces: Piece[]): Piece[] {
  return splitWhere(pieces, (before, after) => !followsOn(before, after)).map(
    run => run.flat()
  );
}

function gapsBetween(pieces: Piece[]): RouteNote[] {
  const gaps: RouteNote[] = [];
  let alongM = 0;
  for (const [index, piece] of pieces.entries()) {
    const from = piece.at(-1);
    const to = pieces[index + 1]?.[0];
    if (!from || !to) break;
    alongM += lengthOf(piece);
    gaps.push({ kind: 'gap', alongM, distanceM: metresBetween(from, to) });
    alongM += metresBetween(from, to);
  }
  return gaps;
}

/** Its polyline is empty if the pieces lead nowhere. */
export function lineFromPieces(given: Piece[]): GivenLine {
  const rounded = given.map(piece =>
    piece.map(point => ({ ele: point.ele, ...roundToPolyline(point) }))
  );
  const whole = joinClosePieces(rounded).filter(piece => lengthOf(piece) > 0);
  const all = whole.flat();
  const lengthM = lengthOf(all);
  refuseIfTooLong(lengthM);

  // Thinning keeps both ends of each piece as well.
  const spacingM = lengthM / (LIMITS.linePoints - 2 * whole.length);
  const pieces =
    all.length > LIMITS.linePoints
      ? whole.map(piece => thin(piece, spacingM))
      : whole;
  const points = pieces.flat();
  return {
    polyline: encodeLine(points),
    elevations: points.map(({ ele }) => ele ?? null),
    notes: gapsBetween(pieces),
  };
}
