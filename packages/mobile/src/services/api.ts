// The cache of what the server says. Each resource adds its endpoints to it.

import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { TOPICS, type Page } from '@softpedal/shared';
import type { AxiosRequestConfig } from 'axios';
import type { Files } from '../device/files';
import { isPassing, toFailure, type Failure } from '../helpers/failure';
import type { Http } from './http';
import { forgetCopy, keepCopy, readCopy } from './offlineCopies';

export interface ApiParts {
  http: Http;
  files: Files;
}

interface ApiRequest extends AxiosRequestConfig {
  /** Keeps the answer on the phone under this name, to show with no signal. */
  offlineCopy?: string;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  { offlineCopy, ...config },
  { extra, signal }
) => {
  const { http, files } = extra as ApiParts;
  try {
    const data = await http.request({ ...config, signal });
    if (offlineCopy && (await http.tokens()))
      await keepCopy(files, offlineCopy, data);
    return { data };
  } catch (thrown) {
    const error = toFailure(thrown);
    if (!offlineCopy) return { error };
    if (!isPassing(error)) await forgetCopy(files, offlineCopy);
    const copy = await readCopy(files, offlineCopy);
    return copy === null ? { error } : { data: copy };
  }
};

export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every paged list. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
};
