// Touring routes that are exported from a map come as pieces in any order. This
// puts those that touch one after the other.

import { metresBetween } from '@softpedal/shared';
import type { FilePoint, Piece } from './read/contents';

const TOUCHING_M = 50;
/** Ordering costs the square of the pieces. */
const MOST_PIECES = 2000;

type End = FilePoint | undefined;

/** A piece, and whether it is ridden against the order of its points. */
interface Link {
  piece: Piece;
  isReversed: boolean;
}

export function areWithin(metres: number, one: End, other: End): boolean {
  return !!one && !!other && metresBetween(one, other) <= metres;
}

function countBreaks(pieces: Piece[]): number {
  return pieces
    .slice(1)
    .filter(
      (piece, index) => !areWithin(TOUCHING_M, pieces[index]?.at(-1), piece[0])
    ).length;
}

const timeAt = (end: End): number => end?.t ?? 0;
const startOf = ({ piece, isReversed }: Link): End =>
  piece.at(isReversed ? -1 : 0);
const endOf = ({ piece, isReversed }: Link): End =>
  piece.at(isReversed ? 0 : -1);

function chain(pieces: Piece[], mayReverse: boolean): Piece[] {
  const directions = mayReverse ? [false, true] : [false];
  let unused = directions.flatMap(isReversed =>
    pieces.map(piece => ({ piece, isReversed }))
  );

  /** Uses up `first` and the links that lead on from it, and gives those. */
  function follow(
    first: Link,
    nearEnd: typeof startOf,
    farEnd: typeof endOf
  ): Link[] {
    const links: Link[] = [];
    for (let link: Link | undefined = first; link;) {
      const { piece } = link;
      const place: End = farEnd(link);
      unused = unused.filter(other => other.piece !== piece);
      link =
        unused.find(other => areWithin(0, place, nearEnd(other))) ??
        unused.find(other => areWithin(TOUCHING_M, place, nearEnd(other)));
      if (link) links.push(link);
    }
    return links;
  }

  const links: Link[] = [];
  for (let first = unused[0]; first; first = unused[0]) {
    const after = follow(first, startOf, endOf);
    const before = follow(first, endOf, startOf).reverse();
    links.push(...before, first, ...after);
  }
  return links.map(({ piece, isReversed }) =>
    isReversed ? piece.toReversed() : piece
  );
}

/**
 * A way out and back by ferry has one break less in a wrong order, so the
 * file's own order stands unless another is far better.
 */
export function orderPieces(
  pieces: Piece[],
  { mayReverse }: { mayReverse: boolean }
): Piece[] {
  const breaks = countBreaks(pieces);
  if (breaks === 0 || pieces.length > MOST_PIECES) return pieces;
  const isRecorded = pieces.every(
    piece => timeAt(piece[0]) < timeAt(piece.at(-1))
  );
  if (isRecorded) return pieces.toSorted(([a], [b]) => timeAt(a) - timeAt(b));
  const chained = chain(pieces, mayReverse);
  return countBreaks(chained) < breaks / 2 ? chained : pieces;
}
