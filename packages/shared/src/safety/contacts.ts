// Emergency contacts and their phone numbers.

import { z } from 'zod';
import { idField, nameField } from '../common/fields';

const PHONE_DIGITS = { min: 7, max: 15 } as const;
const PHONE_SHAPE = /^\(?\+?[\d ./()-]{1,40}$/;

// A number pasted from an address book brings these along.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

function tidyPhone(typed: string): string {
  return typed
    .replace(INVISIBLE_MARKS, '')
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function isPhone(phone: string): boolean {
  const digits = phone.replace(/\D/g, '').length;
  return (
    PHONE_SHAPE.test(phone) &&
    digits >= PHONE_DIGITS.min &&
    digits <= PHONE_DIGITS.max
  );
}

export const phoneField = z
  .string()
  .overwrite(tidyPhone)
  .refine(isPhone, 'phone');

/** What to dial or text. The "(0)" after a country code is never dialled. */
export function dialledNumber(phone: string): string {
  const spoken = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return spoken.replace(/[^\d+]/g, '');
}

const contactFields = z.object({
  name: nameField,
  phone: phoneField,
  notifyOnSos: z.boolean(),
});

export const newContact = contactFields.extend({
  id: idField,
  notifyOnSos: z.boolean().default(true),
});
export type NewContact = z.infer<typeof newContact>;

export const contactChanges = contactFields.partial();
export type ContactChanges = z.infer<typeof contactChanges>;

export interface EmergencyContact extends NewContact {
  userId: string;
}
