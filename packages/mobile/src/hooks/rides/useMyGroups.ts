// Every group that the rider is in, as one list to choose from.

import type { Group } from '@softpedal/shared';
import { useEffect } from 'react';
import type { Query } from '../../components/states/Loaded';
import { MY_GROUPS, useListGroupsInfiniteQuery } from '../../services/groups';

export function useMyGroups(): Query<Group[]> {
  const query = useListGroupsInfiniteQuery(MY_GROUPS);
  const { data, fetchNextPage, hasNextPage, isError, isFetching } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching]);
  return { ...query, currentData: data?.pages.flatMap(page => page.items) };
}
