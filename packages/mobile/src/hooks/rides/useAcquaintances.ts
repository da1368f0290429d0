// The riders whom I can invite or ask to lead: friends, and then fellow members.

import type { Rider } from '@softpedal/shared';
import { itemsOf, type PagedQuery } from '../../services/query';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';
import { useDebounced } from '../useDebounced';

interface Acquaintances {
  kind: 'friends' | 'fellowMembers';
  query: PagedQuery<Rider>;
  riders: Rider[];
}

/** A friend who is also a fellow member is listed once. */
export function useAcquaintances(search: string): Acquaintances[] {
  const q = useDebounced(search.trim()) || undefined;
  const friends = useListRidersInfiniteQuery({ list: 'friends', q });
  const members = useListRidersInfiniteQuery({ list: 'fellowMembers', q });
  const friendIds = new Set(itemsOf(friends).map(({ id }) => id));
  return [
    { kind: 'friends', query: friends, riders: itemsOf(friends) },
    {
      kind: 'fellowMembers',
      query: members,
      riders: itemsOf(members).filter(({ id }) => !friendIds.has(id)),
    },
  ];
}
