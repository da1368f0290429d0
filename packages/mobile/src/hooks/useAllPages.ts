// Reads a paged list to its end, for the short ones that are needed whole.

import type { Page } from '@softpedal/shared';
import { useEffect } from 'react';
import type { Query } from '../services/query';

interface GrowingQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

export function useAllPages<Item>(
  query: GrowingQuery<Item>
): Item[] | undefined {
  const { currentData, error, fetchNextPage, hasNextPage, isFetching } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }, [error, fetchNextPage, hasNextPage, isFetching]);
  return currentData?.pages.flatMap(page => page.items);
}
