// The shape that a translation must have, given the English wording.

type WithForm<Key, Form extends string> = Key extends `${infer Stem}_other`
  ? Key | `${Stem}_${Form}`
  : Key;

/** English's keys, plus the plural forms that English does not have. */
export type Translation<
  English,
  ExtraForm extends Intl.LDMLPluralRule = never,
> = {
  [
    Key in keyof English as WithForm<Key, ExtraForm>
  ]: English[Key] extends string
    ? string
    : Translation<English[Key], ExtraForm>;
};
