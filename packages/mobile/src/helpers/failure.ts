// Why a call to the server did not work, as plain data that the store can hold.

import type { ErrorCode, ErrorDetails } from '@softpedal/shared';

export type FailureCode =
  ErrorCode | 'unreachable' | 'not_written' | 'unexpected';

export interface Failure {
  code: FailureCode;
  /** The HTTP status, or null when there was no answer. */
  status: number | null;
  details?: ErrorDetails;
}

export function isFailure(error: unknown): error is Failure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'status' in error
  );
}

export function toFailure(error: unknown): Failure {
  return isFailure(error) ? error : { code: 'unexpected', status: null };
}

/** Whether the same call may well work later, with nothing changed. */
export function isRetryable({ code, status }: Failure): boolean {
  if (status === null) return code === 'unreachable';
  return [401, 408, 429].includes(status) || status >= 500;
}
