// Kinds of field that many requests share. A field's error message is a key,
// which the app words under `validation`.

import { z } from 'zod';
import { LIMITS } from './limits';

export const idField = z.guid().toLowerCase();

export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);

export const dateTimeField = z.iso
  .datetime({ offset: true })
  .refine(text => text >= '2000' && text < '2200', 'dateOutOfRange');

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storableText = z
  .string()
  .refine(text => !UNSTORABLE.test(text), 'badCharacter');

/** Trimmed text that may be empty. */
export function textField(maxCharacters: number): z.ZodString {
  return storableText.trim().max(maxCharacters, 'tooLong');
}

export const nameField = textField(LIMITS.nameCharacters).min(1, 'required');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneField = z.string().max(64).refine(isTimeZone, 'timeZone');

/** A number as people type it, with a decimal point or a decimal comma. */
export const typedNumberField = z
  .string()
  .trim()
  .regex(/^\d+([.,]\d{0,2})?$/, 'number')
  .transform(text => Number(text.replace(',', '.')));

export const idParams = z.object({ id: idField });
