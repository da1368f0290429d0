// How many conversations hold something unread, muted ones aside. The server
// counts them all; with no signal, the phone counts those that it has.

import { unreadIn } from '../../helpers/chat';
import { selectThreads, useGetUnreadSummaryQuery } from '../../services/chat';
import { selectUnsentReadSeq } from '../../store/chat/chat';
import { selectIsOffline } from '../../store/connection';
import type { RootState } from '../../store/reducer';
import { useAppSelector } from '../useStore';

function countOnPhone(state: RootState): number {
  return selectThreads(state).filter(
    thread =>
      !thread.muted &&
      unreadIn(thread, selectUnsentReadSeq(state, thread.id)) > 0
  ).length;
}

export function useUnreadCount(): number {
  const { count } = useGetUnreadSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.threadCount }),
  });
  return useAppSelector(state =>
    count === undefined || selectIsOffline(state) ? countOnPhone(state) : count
  );
}
