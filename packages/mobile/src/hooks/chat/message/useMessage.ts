// One message of a conversation, fetched if it is older than the phone's copy.

import { skipToken } from '@reduxjs/toolkit/query';
import type { Message } from '@softpedal/shared';
import { useGetMessageQuery } from '../../../services/chat';
import { selectHistory } from '../../../store/chat/conversations';
import { useAppSelector } from '../../useStore';

/** Null until it arrives, and for good if its sender is blocked. */
export function useMessage(channelId: string, id: string): Message | null {
  const held = useAppSelector(
    state => selectHistory(state, channelId)?.messages[id]
  );
  // The answer joins the history, which then keeps it up to date.
  useGetMessageQuery(held ? skipToken : id);
  return held ?? null;
}
