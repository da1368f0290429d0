// Characters as a person counts them: a family or a flag is one.

import { isExtendedPictographic } from 'unicode-segmenter/emoji';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Room for a text made of the longest emoji. */
const CODE_UNITS_PER_CHARACTER = 16;
/** Room for any script's syllable, but not for a letter under endless accents. */
const LONGEST_CHARACTER = 32;
// The first half of a flag, or the frame of a keycap.
const FLAG_OR_KEYCAP = /^\ud83c[\udde6-\uddff]|\u20e3$/;

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsCharacters(text: string, limit: number): boolean {
  if (text.length > limit * CODE_UNITS_PER_CHARACTER) return false;
  const characters = Array.from(splitGraphemes(text));
  return (
    characters.length <= limit &&
    characters.every(character => character.length <= LONGEST_CHARACTER)
  );
}

/** Cuts between characters, never through one. */
export function shorten(text: string, limit: number): string {
  const characters = Array.from(splitGraphemes(text));
  if (characters.length <= limit) return text;
  return `${characters.slice(0, limit - 1).join('')}…`;
}

export function isOneEmoji(text: string): boolean {
  const isPicture = isExtendedPictographic(text.codePointAt(0) ?? 0);
  return fitsCharacters(text, 1) && (isPicture || FLAG_OR_KEYCAP.test(text));
}
