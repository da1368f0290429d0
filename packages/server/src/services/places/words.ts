// How names become labels, and how names and searches become plain words.

import anyAscii from 'any-ascii';

// PostgreSQL refuses a word of thousands of letters.
const WORD = /[a-z0-9]{1,60}/g;

export type Part = string | null | undefined;

export function joinLabel(...parts: Part[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/** "St. Mary's Café" gives st, marys and cafe. "12b" gives 12 and b. */
export function toWords(...parts: Part[]): string[] {
  const plain = parts
    .join(' ')
    .replace(/[\u0080-\uffff]+/g, anyAscii)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replaceAll('&', ' and ')
    .replace(/\b(\d+)([a-z])\b/g, '$1 $2');
  return plain.match(WORD) ?? [];
}
