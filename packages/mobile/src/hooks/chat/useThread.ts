// The conversation that a screen was opened for. The thread list knows the
// recent ones, so those open at once and with no signal.

import type { Thread } from '@softpedal/shared';
import {
  useOpenChannelQuery,
  type ConversationTarget,
} from '../../services/chat';
import type { Query } from '../../services/query';
import { useThreads } from './useThreads';

interface ThreadQuery extends Query<Thread> {
  memberCount: number | undefined;
}

function isThreadFor(thread: Thread, target: ConversationTarget): boolean {
  if ('channelId' in target) return thread.id === target.channelId;
  if ('rideId' in target) return thread.rideId === target.rideId;
  return thread.peer?.id === target.userId;
}

export function useThread(target: ConversationTarget): ThreadQuery {
  const listed = useThreads().find(thread => isThreadFor(thread, target));
  const { currentData, error, isFetching, refetch } = useOpenChannelQuery(
    listed ? { channelId: listed.id } : target
  );
  return {
    error,
    isFetching,
    refetch,
    currentData: listed ?? currentData,
    memberCount: currentData?.memberIds.length,
  };
}
