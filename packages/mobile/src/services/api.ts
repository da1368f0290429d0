// The cache of what the server says. Each resource adds its endpoints to it.

import { createApi } from '@reduxjs/toolkit/query/react';
import { MINUTE_MS, TOPICS, type Page, type Topic } from '@softpedal/shared';
import { baseQuery } from './transport/baseQuery';

export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  // By default one slow call would hold up every refresh.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export interface Tag {
  type: Topic;
  id: string;
}

/**
 * A change to a whole topic refreshes all of its tags. A change that names ids,
 * as those to rides do, refreshes only the tags with those ids.
 */
export function tagsOf(type: Topic, ids: (string | null | undefined)[]): Tag[] {
  return ids.flatMap(id => (id ? { type, id } : []));
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every paged list. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
};

/** The longest routes and the largest files take more than an ordinary call. */
export const SLOW = { timeout: 3 * MINUTE_MS };
