// The two kinds of error that are meant to be read by a person.

import type { ErrorCode, ErrorDetails } from '@softpedal/shared';

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails
  ) {
    super(message);
  }

  /** The cause is logged with the request, and the caller never sees it. */
  causedBy(cause: unknown): this {
    this.cause = cause;
    return this;
  }
}

/** Also for a record that the caller may not see, so that ids reveal nothing. */
export function notFound(record: string): ApiError {
  return new ApiError('not_found', `There is no such ${record}.`);
}

export function idTaken(record: string): ApiError {
  return new ApiError('id_taken', `Another ${record} has this id.`);
}

export function invalidField(field: string, problem: string): ApiError {
  return new ApiError('invalid_input', `${field}: ${problem}`, { field });
}

/** Something that the operator must fix. It is printed with no stack trace. */
export class OperatorError extends Error {}
