// The rows of the conversation on screen. While it is in view the runtime keeps
// it caught up, and what arrives counts as read.

import { useFocusEffect } from '@react-navigation/native';
import { EMPTY_CHAT_HISTORY, type Thread } from '@softpedal/shared';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import type { Query } from '../../services/query';
import { messagesRead } from '../../store/chat/chat';
import {
  conversationLeft,
  conversationOpened,
  selectCatchUpFailure,
  selectHistory,
  selectViewedChannelId,
} from '../../store/chat/conversations';
import { selectUnsentEntries } from '../../store/outbox';
import { useMe } from '../useMe';
import { useAppDispatch, useAppSelector } from '../useStore';
import { chatRows, type ChatRow } from './chatRows';

function useIsInView(channelId: string): boolean {
  const { display } = useDevice();
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const stop = display.watchVisible(isVisible =>
        dispatch((isVisible ? conversationOpened : conversationLeft)(channelId))
      );
      return () => {
        stop();
        dispatch(conversationLeft(channelId));
      };
    }, [channelId, dispatch, display])
  );
  return useAppSelector(selectViewedChannelId) === channelId;
}

export function useConversation(thread: Thread): Query<ChatRow[]> {
  const channelId = thread.id;
  const dispatch = useAppDispatch();
  const me = useMe();
  const isInView = useIsInView(channelId);
  const unsent = useAppSelector(selectUnsentEntries);
  const error = useAppSelector(state => selectCatchUpFailure(state, channelId));
  const history = useAppSelector(
    state => selectHistory(state, channelId) ?? EMPTY_CHAT_HISTORY
  );
  const [readSeq] = useState(thread.unreadCount > 0 ? thread.readSeq : null);
  const rows = useMemo(
    () => chatRows({ channelId, history, unsent, me, readSeq }),
    [channelId, history, me, readSeq, unsent]
  );

  const seq = rows.find(row => !row.delivery)?.message.seq ?? 0;
  const hasNews = seq > thread.readSeq;
  useEffect(() => {
    if (isInView && hasNews) dispatch(messagesRead({ channelId, seq }));
  }, [channelId, dispatch, hasNews, isInView, seq]);

  return {
    error,
    currentData: history.checkpoint || rows.length > 0 ? rows : undefined,
    isFetching: !history.checkpoint && !error,
    refetch: () => dispatch(conversationOpened(channelId)),
  };
}
