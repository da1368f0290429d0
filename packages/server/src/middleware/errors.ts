// Turns whatever a route throws into the API's one error shape.

import { ERROR_STATUS, type ErrorBody } from '@softpedal/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ZodError } from 'zod';
import type { Context } from '../context';
import {
  isConnectionFailure,
  isDeadlock,
  isMissingReference,
  isPastTimeLimit,
} from '../db/failures';
import { ApiError, invalidField, notFound } from '../helpers/errors';
import { sendErrorPage, wantsPage } from './errorPage';

const DISK_CALLS = ['mkdir', 'open', 'write', 'fsync', 'close'];

/** DATA_DIR is full, read-only or gone. */
export function isDiskFailure(error: unknown): boolean {
  const call = error instanceof Error && 'syscall' in error && error.syscall;
  return DISK_CALLS.includes(String(call));
}

function describeInput({ issues: [issue] }: ZodError): ApiError {
  const field = issue?.path.join('.') || 'body';
  return invalidField(field, issue?.message ?? 'invalid');
}

/** Express and its body parsers mark the caller's mistakes with a status. */
function describeUnreadable(error: unknown): ApiError | null {
  const status = error instanceof Error && 'status' in error && error.status;
  if (typeof status !== 'number' || status >= 500) return null;
  if (status === 404) return notFound('file');
  if (status === 416)
    return new ApiError('bad_range', 'That range lies outside the file.');
  return status === 413
    ? new ApiError('too_large', 'The request body is too large.')
    : new ApiError('invalid_input', 'The request could not be read.');
}

function describe(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return describeInput(error);
  if (isMissingReference(error)) return notFound('record');
  if (isConnectionFailure(error) || isDeadlock(error)) {
    return new ApiError('unavailable', 'The database is away. Try again.');
  }
  if (isPastTimeLimit(error))
    return new ApiError('unavailable', 'The database is busy. Try again.');
  if (isDiskFailure(error))
    return new ApiError('unavailable', 'The disk cannot be used. Try again.');
  return describeUnreadable(error);
}

export const answerNotFound: RequestHandler = () => {
  throw notFound('address');
};

export function answerError(context: Context): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, details, cause } =
      describe(error) ??
      new ApiError('server_error', 'Something went wrong. Try again.');
    const { requestId } = response.locals;
    const line = { requestId, route: request.route?.path, err: error };
    if (ERROR_STATUS[code] >= 500) context.log.error(line, 'A request failed');
    else if (cause) context.log.info(line, 'A request was refused');
    response.locals.errorCode = code;

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details?.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    if (wantsPage(request)) {
      sendErrorPage(context, response, ERROR_STATUS[code]);
      return;
    }
    const body: ErrorBody = { error: { code, message, details } };
    response.status(ERROR_STATUS[code]).type('json').json(body);
  };
}
