// Puts back the spaces that a search left out, as in "EastCowes".

import type { Database } from '../../../db/database';

const PIECE_LETTERS = { least: 2, most: 20 };

/** Those that end with the text, the longest first. */
function lastPiecesOf(text: string): string[] {
  const end = text.slice(-PIECE_LETTERS.most);
  return [...end]
    .map((_, start) => end.slice(start))
    .filter(piece => piece.length >= PIECE_LETTERS.least);
}

function beginningsOf(word: string): string[] {
  return [...word].map((_, index) => word.slice(0, index + 1));
}

/** Into as few known words as can be. Any other word stays whole. */
function split(word: string, known: Set<string>): string[] {
  const splits = new Map<string, string[]>([['', []]]);
  for (const beginning of beginningsOf(word)) {
    const [fewest] = lastPiecesOf(beginning)
      .filter(piece => known.has(piece))
      .flatMap(piece => {
        const before = splits.get(beginning.slice(0, -piece.length));
        return before ? [[...before, piece]] : [];
      })
      .sort((a, b) => a.length - b.length);
    if (fewest) splits.set(beginning, fewest);
  }
  return splits.get(word) ?? [word];
}

export async function splitWords(
  db: Database,
  words: string[]
): Promise<string[]> {
  const pieces = words.flatMap(beginningsOf).flatMap(lastPiecesOf);
  const rows = await db
    .selectFrom('placeWords')
    .select('word')
    .where(eb => eb('word', '=', eb.fn.any(eb.val(pieces))))
    .execute();
  const known = new Set(rows.map(row => row.word));
  return words.flatMap(word => split(word, known));
}
