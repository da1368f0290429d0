import { expect, test } from 'vitest';
import {
  countCharacters,
  fitsCharacters,
  isOneEmoji,
  shorten,
} from '../characters';

const EMOJI = ['👍', '👍🏽', '❤️', '👨‍👩‍👧‍👦', '🇳🇿', '🚴‍♀️', '1️⃣'];

test.each([...EMOJI, 'e\u0301'])('%s is one character', text => {
  expect(countCharacters(text)).toBe(1);
});

test.each(EMOJI)('%s is a reaction', text => {
  expect(isOneEmoji(text)).toBe(true);
});

test.each(['', 'a', '1', '👍👍', '👍 ', '<b>'])('"%s" is no reaction', text => {
  expect(isOneEmoji(text)).toBe(false);
});

test('a letter under endless accents does not fit', () => {
  expect(fitsCharacters(`a${'\u0301'.repeat(31_999)}`, 2000)).toBe(false);
});

test('shortening never cuts through an emoji', () => {
  expect(shorten('🇳🇿🇳🇿🇳🇿🇳🇿', 3)).toBe('🇳🇿🇳🇿…');
});
