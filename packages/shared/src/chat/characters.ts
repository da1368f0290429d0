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
  let rest = text;
  for (let count = 0; count < limit && rest; count++) {
    // A short piece, so that an endless character is not read to its end.
    const [character = ''] = splitGraphemes(
      rest.slice(0, 2 * LONGEST_CHARACTER)
    );
    if (character.length > LONGEST_CHARACTER) return false;
    rest = rest.slice(character.length);
  }
  return rest === '';
}

/** Cuts between characters, never through one. */
export function shorten(text: string, limit: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === limit)
      return `${characters.slice(0, -1).join('')}…`;
    characters.push(character);
  }
  return text;
}

export function isOneEmoji(text: string): boolean {
  const isPicture = isExtendedPictographic(text.codePointAt(0) ?? 0);
  return fitsCharacters(text, 1) && (isPicture || FLAG_OR_KEYCAP.test(text));
}
