// For the app's and the server's tests: a language's wording reduced to what
// must match English, which is its keys and their placeholders.

import type { Language } from '../src';

/** Each dotted key, with its placeholders. */
type Outline = Record<string, string[]>;

function textsOf(wording: object, prefix = ''): [string, string][] {
  return Object.entries(wording).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : textsOf(value, `${prefix}${key}.`)
  );
}

export function outlineOf(wording: object): Outline {
  return Object.fromEntries(
    textsOf(wording).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ])
  );
}

/** English's outline, with every plural form that the language has. */
export function outlineRequiredOf(
  language: Language,
  english: object
): Outline {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const outline = outlineOf(english);
  for (const key of Object.keys(outline)) {
    const stem = key.match(/^(.*)_(one|other)$/)?.[1];
    if (!stem) continue;
    for (const form of pluralCategories)
      outline[`${stem}_${form}`] ??= outline[`${stem}_other`] ?? [];
  }
  return outline;
}
