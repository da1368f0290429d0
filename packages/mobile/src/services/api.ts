// The cache of what the server says. Each resource adds its endpoints to it.

import { createApi } from '@reduxjs/toolkit/query/react';
import { TOPICS, type Page } from '@softpedal/shared';
import { baseQuery } from './baseQuery';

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
