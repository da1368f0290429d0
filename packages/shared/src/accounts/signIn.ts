// Requests and answers of signing in.

import { z } from 'zod';
import { textField, timeZoneField } from '../common/fields';
import { LANGUAGES, type User } from './users';

const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'email')
  .pipe(z.email('email'));

const codeField = z
  .string()
  .transform(code => code.replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'code'));

export const codeRequest = z.object({
  email: emailField,
  language: z.enum(LANGUAGES).optional(),
});
export type CodeRequest = z.infer<typeof codeRequest>;

/** The language, time zone and invitation are used only if the account is new. */
export const verifyRequest = codeRequest.extend({
  code: codeField,
  timeZone: timeZoneField.optional(),
  /** A group's invite code or link, or a ride link, as it was pasted. */
  invitation: textField(1000).optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequest>;

const tokenField = z.string().max(1000);

export const refreshRequest = z.object({ refreshToken: tokenField });

/** The `details.reason` of a refresh refused because the account was deleted. */
export const ACCOUNT_DELETED = 'accountDeleted';

/** The access token may have run out. */
export const signOutRequest = z.union([
  refreshRequest,
  z.object({ accessToken: tokenField }),
]);
export type SignOutRequest = z.infer<typeof signOutRequest>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: User;
}
