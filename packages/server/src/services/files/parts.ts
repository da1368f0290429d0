// A file's separate routes. One track is always one route, however it jumps.

import { splitWhere } from '@softpedal/shared';
import { notFound } from '../../helpers/errors';
import { JOIN_WITHIN_M } from '../maps/lines/gaps';
import { cleanPiece } from './cleanPiece';
import { areWithin, orderPieces } from './orderPieces';
import type { FileLine, FilePoint, Piece } from './read/contents';

/** Lines that make one route, as the file has them and as clean pieces in order. */
export interface Part {
  lines: FileLine[];
  pieces: Piece[];
}

function toPart(line: FileLine): Part {
  const pieces = line.pieces.flatMap(cleanPiece);
  return { lines: [line], pieces: orderPieces(pieces, { mayReverse: true }) };
}

export function joinParts(parts: Part[]): Part {
  return {
    lines: parts.flatMap(part => part.lines),
    pieces: parts.flatMap(part => part.pieces),
  };
}

function isLoop({ pieces }: Part): boolean {
  const isNearStart = (point?: FilePoint): boolean =>
    areWithin(JOIN_WITHIN_M, pieces[0]?.[0], point);
  const leavesStart = pieces.some(piece => !piece.every(isNearStart));
  return leavesStart && isNearStart(pieces.at(-1)?.at(-1));
}

export function followsOn(before?: Piece, after?: Piece): boolean {
  return areWithin(JOIN_WITHIN_M, before?.at(-1), after?.[0]);
}

/** Lines that follow on are one route, but a long and a short loop are two. */
function joinInFileOrder(parts: Part[]): Part[] {
  const isNewRoute = (before: Part, after: Part): boolean =>
    !followsOn(before.pieces.at(-1), after.pieces[0]) || isLoop(before);
  return splitWhere(parts, isNewRoute).map(joinParts);
}

export function partsOf(lines: FileLine[]): Part[] {
  const parts = joinInFileOrder(
    lines.map(toPart).filter(({ pieces }) => pieces.length > 0)
  );
  if (parts.length < 2 || parts.some(isLoop)) return parts;

  const whole = joinParts(parts);
  const pieces = orderPieces(whole.pieces, { mayReverse: false });
  const isOneRoute = pieces
    .slice(1)
    .every((piece, index) => followsOn(pieces[index], piece));
  return isOneRoute ? [{ ...whole, pieces }] : parts;
}

export function partAt(parts: Part[], index: number): Part {
  const part = parts[index];
  if (!part) throw notFound('part of this file');
  return part;
}
