// Makes an endpoint's call, and falls back on the phone's copy of its answer.

import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { SECOND_MS } from '@softpedal/shared';
import type { AxiosRequestConfig } from 'axios';
import type { Clock } from '../../device/clock';
import type { Files } from '../../device/files';
import type { Log } from '../../device/log';
import { isRetryable, toFailure, type Failure } from '../../helpers/failure';
import { copyOutdated } from '../../store/actions';
import type { Http } from './http';
import { forgetCopy, keepCopy, readCopy } from './offlineCopies';

/** How long an empty screen waits for a weak signal before it shows the copy. */
export const COPY_AFTER_MS = 2 * SECOND_MS;

export interface ApiParts {
  clock: Clock;
  files: Files;
  http: Http;
  log: Log;
}

interface ApiRequest extends AxiosRequestConfig {
  /** Keeps the answer on the phone under this name, to show with no signal. */
  offlineCopy?: string;
}

interface CacheState {
  api: { queries: Partial<Record<string, { data?: unknown }>> };
}

type Outcome = { data: unknown } | { error: Failure };

async function keepOrReplace(
  parts: ApiParts,
  name: string,
  outcome: Outcome
): Promise<Outcome> {
  if ('data' in outcome) {
    await keepCopy(parts, name, outcome.data);
    return outcome;
  }
  if (!isRetryable(outcome.error)) {
    await forgetCopy(parts, name);
    return outcome;
  }
  const copy = await readCopy(parts, name);
  return copy === null ? outcome : { data: copy };
}

function isSlow(clock: Clock, call: Promise<Outcome>): Promise<boolean> {
  return new Promise(resolve => {
    const stopTimer = clock.after(COPY_AFTER_MS, () => resolve(true));
    void call.then(() => {
      stopTimer();
      resolve(false);
    });
  });
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  { offlineCopy, ...config },
  { dispatch, endpoint, extra, getState, queryCacheKey = '', signal }
) => {
  const parts = extra as ApiParts;
  const { clock, http, log } = parts;
  const call: Promise<Outcome> = http.request({ ...config, signal }).then(
    data => ({ data }),
    thrown => {
      log.error(endpoint, thrown);
      return { error: toFailure(thrown) };
    }
  );
  if (!offlineCopy) return call;

  const outcome = call.then(ended => keepOrReplace(parts, offlineCopy, ended));
  const shown = (getState() as CacheState).api.queries[queryCacheKey]?.data;
  if (shown || !(await isSlow(clock, call))) return outcome;
  const copy = await readCopy(parts, offlineCopy);
  if (copy === null) return outcome;

  void outcome.then(late => {
    if (JSON.stringify(late) !== JSON.stringify({ data: copy }))
      dispatch(copyOutdated());
  });
  return { data: copy };
};
