// The parts of a query's result that screens use.

import type { Page } from '@softpedal/shared';

export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** Of the pages that have been read so far. */
export function itemsOf<Item>({ currentData }: PagedQuery<Item>): Item[] {
  return currentData?.pages.flatMap(page => page.items) ?? [];
}
