// How many conversations hold something unread, muted ones aside.

import { useGetUnreadSummaryQuery } from '../services/chat';

export function useUnreadCount(): number {
  return useGetUnreadSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.threadCount ?? 0 }),
  }).count;
}
