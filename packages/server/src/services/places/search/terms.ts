// Works out what each word of a search may have been meant as.

import editDistance from 'damerau-levenshtein';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { toWords } from '../words';

const MAX_WORDS = 12;
const ONE_TYPO_FROM_LETTERS = 4;
const TWO_TYPOS_FROM_LETTERS = 8;
const LOOKALIKES_PER_WORD = 30;

const SAME_WORDS = [
  ['rd', 'road'],
  ['st', 'street'],
  ['st', 'saint', 'sankt'],
  ['ste', 'sainte'],
  ['av', 'ave', 'avenue', 'avda', 'avenida'],
  ['bd', 'blvd', 'boulevard'],
  ['cl', 'close'],
  ['cres', 'crescent'],
  ['ct', 'court'],
  ['ctr', 'centre', 'center'],
  ['dr', 'drive'],
  ['gdns', 'gardens', 'garden'],
  ['hbf', 'hauptbahnhof'],
  ['hwy', 'highway'],
  ['ln', 'lane'],
  ['mt', 'mount'],
  ['pk', 'park'],
  ['pl', 'place', 'platz', 'plaza'],
  ['sq', 'square'],
  ['stn', 'station'],
  ['ter', 'terr', 'terrace'],
  ['n', 'north'],
  ['e', 'east'],
  ['s', 'south'],
  ['w', 'west'],
];

export interface Term {
  typed: string;
  /** Words that count as what was typed. */
  spellings: string[];
  /** Only for the last word, which may not be finished yet. */
  beginnings: string[];
  corrections: string[];
}

function spellingsOf(word: string, before = '', after = ''): string[] {
  return [
    word,
    ...SAME_WORDS.filter(group => group.includes(word)).flat(),
    word.replace(/str$/, 'strasse'),
    // A space that the map does not have: "Gods Hill", "PO36 8AN".
    before + word,
    word + after,
  ];
}

/** "5" is not the beginning of "52", but "PO36 8" is of a postcode. */
function beginningsOf(word: string, before = ''): string[] {
  return [word, before + word].filter(text => /[a-z]/.test(text));
}

function mayHaveTypo(word: string): boolean {
  const isCommon = SAME_WORDS.some(group => group.includes(word));
  return word.length >= ONE_TYPO_FROM_LETTERS && !isCommon && !/\d/.test(word);
}

function isTypoOf(typed: string, word: string): boolean {
  const allowed = typed.length >= TWO_TYPOS_FROM_LETTERS ? 2 : 1;
  return mayHaveTypo(typed) && editDistance(typed, word).steps <= allowed;
}

/** Every way to drop, add, change or swap one letter. */
function oneEditFrom(word: string): string[] {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  return [...word, ''].flatMap((current, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    return [
      head + tail,
      head + tail.slice(0, 1) + current + tail.slice(1),
      ...letters.map(letter => head + letter + tail),
      ...letters.map(letter => head + letter + current + tail),
    ];
  });
}

/** Trigrams find long words; one typo can leave a short word hardly any. */
async function findLookalikes(
  db: Database,
  words: string[]
): Promise<string[]> {
  const isLong = (word: string): boolean =>
    word.length >= TWO_TYPOS_FROM_LETTERS;
  const edits = words.filter(word => !isLong(word)).flatMap(oneEditFrom);
  const { rows } = await sql<{ word: string }>`
    select word from place_words where word = any(${edits})
    union
    select word from unnest(${words.filter(isLong)}::text[]) typed, lateral (
      select word from place_words where word % typed
      order by word <-> typed limit ${LOOKALIKES_PER_WORD}
    ) alike
  `.execute(db);
  return rows.map(row => row.word);
}

/** People shorten "Isle of Wight" to "IOW", and every place has the long form. */
async function regionWordsByInitials(
  db: Database
): Promise<Map<string, string[]>> {
  const regions = await db.selectFrom('region').select('name').execute();
  return new Map(
    regions
      .map(({ name }) => toWords(name))
      .filter(words => words.length > 1)
      .map(words => [words.map(word => word[0]).join(''), words])
  );
}

export async function toTerms(
  db: Database,
  typedWords: string[]
): Promise<Term[]> {
  const words = typedWords.slice(0, MAX_WORDS);
  const [lookalikes, regionWords] = await Promise.all([
    findLookalikes(db, words.filter(mayHaveTypo)),
    regionWordsByInitials(db),
  ]);
  return words.map((typed, index) => ({
    typed,
    spellings: [
      ...spellingsOf(typed, words[index - 1], words[index + 1]),
      ...(regionWords.get(typed) ?? []),
    ],
    beginnings: words[index + 1] ? [] : beginningsOf(typed, words[index - 1]),
    corrections: lookalikes.filter(word => isTypoOf(typed, word)),
  }));
}
