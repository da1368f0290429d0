// Fetches the pages before those that the phone has of a conversation.

import { useCallback, useEffect } from 'react';
import { useLazyGetOlderMessagesQuery } from '../../services/chat';
import { selectHistory } from '../../store/chat/conversations';
import { useAppSelector } from '../useStore';

interface OlderMessages {
  /** Whether the history goes back as far as the wanted message. */
  hasWanted: boolean;
  isFetching: boolean;
  error: unknown;
  fetchPage(): void;
}

/** It keeps fetching by itself until it has the message at `wantedSeq`. */
export function useOlderMessages(
  channelId: string,
  wantedSeq: number | null
): OlderMessages {
  const [getOlder, { error, isFetching }] = useLazyGetOlderMessagesQuery();
  const history = useAppSelector(state => selectHistory(state, channelId));
  const cursor = history?.olderCursor;
  const hasWanted = wantedSeq === null || (history?.fromSeq ?? 0) <= wantedSeq;

  const fetchPage = useCallback(() => {
    if (cursor) void getOlder({ channelId, cursor });
  }, [channelId, cursor, getOlder]);
  useEffect(() => {
    if (!hasWanted) fetchPage();
  }, [fetchPage, hasWanted]);

  return { error, fetchPage, hasWanted, isFetching };
}
