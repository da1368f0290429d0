// The API's error codes, each with its HTTP status. The app words every code
// in the rider's language; `message` is English, for developers.

import { ACCOUNT_ERRORS } from '../accounts/errors';
import { CHAT_ERRORS } from '../chat/errors';
import { GROUP_ERRORS } from '../groups/errors';
import { MEDIA_ERRORS } from '../media/errors';
import { RIDE_ERRORS } from '../rides/errors';
import { ROUTE_ERRORS } from '../routes/errors';
import type { FilePart } from '../routes/files';
import { SAFETY_ERRORS } from '../safety/errors';

export const ERROR_STATUS = {
  invalid_input: 400,
  unauthorized: 401,
  tier_limit: 402,
  forbidden: 403,
  not_found: 404,
  id_taken: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
  ...ACCOUNT_ERRORS,
  ...CHAT_ERRORS,
  ...GROUP_ERRORS,
  ...MEDIA_ERRORS,
  ...RIDE_ERRORS,
  ...ROUTE_ERRORS,
  ...SAFETY_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Facts for the wording, such as `retryAfterSeconds` or `waypointIndex`. */
export type ErrorDetails = Record<string, string | number | FilePart[]>;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}
