// Every group that the rider is in, as one list to choose from.

import type { Group } from '@softpedal/shared';
import {
  MY_GROUPS,
  useListGroupsInfiniteQuery,
} from '../../services/groups/groups';
import type { Query } from '../../services/query';
import { useAllPages } from '../useAllPages';

export function useMyGroups(): Query<Group[]> {
  const query = useListGroupsInfiniteQuery(MY_GROUPS);
  return { ...query, currentData: useAllPages(query) };
}
