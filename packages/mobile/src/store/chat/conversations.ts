// The histories that are in memory, and the conversation that is on screen.
// They outlive the app as files, since they are too large for a kept slice.

import {
  createSlice,
  current,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  withCatchUp,
  withChatFrame,
  withMessages,
  withOlderPage,
  type CatchUp,
  type ChatHistory,
  type Message,
  type Page,
} from '@softpedal/shared';
import type { Failure } from '../../helpers/failure';
import { messageArrived, messagesDelivered, reactionChanged } from '../frames';
import { isDeliveryOf } from '../outbox';

export interface ConversationsState {
  histories: Record<string, ChatHistory>;
  /** Why a channel's last catch-up did not work. */
  failures: Record<string, Failure | undefined>;
  /** Null too while the app is out of sight. */
  viewedId: string | null;
}

type InChannel<Rest> = PayloadAction<Rest & { channelId: string }>;

const initialState: ConversationsState = {
  histories: {},
  failures: {},
  viewedId: null,
};

/** A history that is not in memory is left to its next catch-up. */
function revise(
  { histories }: ConversationsState,
  channelId: string,
  change: (history: ChatHistory) => ChatHistory
): void {
  const history = histories[channelId];
  if (history) histories[channelId] = change(current(history));
}

function takeMessage(state: ConversationsState, message: Message): void {
  revise(state, message.channelId, history => withMessages(history, [message]));
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationOpened(state, { payload }: PayloadAction<string>) {
      state.viewedId = payload;
      state.failures[payload] = undefined;
    },
    conversationLeft(state, { payload }: PayloadAction<string>) {
      if (state.viewedId === payload) state.viewedId = null;
    },
    historyRestored(state, { payload }: InChannel<{ history: ChatHistory }>) {
      state.histories[payload.channelId] ??= payload.history;
    },
    historyDropped(state, { payload: channelId }: PayloadAction<string>) {
      const { [channelId]: _dropped, ...rest } = state.histories;
      state.histories = rest;
    },
    caughtUp(state, { payload }: InChannel<{ changes: CatchUp }>) {
      const { channelId, changes } = payload;
      state.failures[channelId] = undefined;
      revise(state, channelId, history => withCatchUp(history, changes));
    },
    catchUpFailed(state, { payload }: InChannel<{ failure: Failure }>) {
      state.failures[payload.channelId] = payload.failure;
    },
    olderPageFetched(
      state,
      { payload }: InChannel<{ cursor: string; page: Page<Message> }>
    ) {
      const { channelId, cursor, page } = payload;
      revise(state, channelId, history => withOlderPage(history, cursor, page));
    },
    messageFetched(state, { payload }: PayloadAction<Message>) {
      takeMessage(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messagesDelivered, (state, { payload: frame }) =>
        revise(state, frame.channelId, held => withChatFrame(held, frame))
      )
      .addMatcher(
        isAnyOf(messageArrived, reactionChanged),
        (state, { payload }) => takeMessage(state, payload)
      )
      .addMatcher(
        isDeliveryOf('sendMessage', 'setReaction'),
        (state, { payload }) => takeMessage(state, payload.answer)
      ),
  selectors: {
    selectHistories: state => state.histories,
    selectHistory: (state, channelId: string) => state.histories[channelId],
    selectCatchUpFailure: (state, channelId: string) =>
      state.failures[channelId],
    selectViewedChannelId: state => state.viewedId,
  },
});

export const {
  catchUpFailed,
  caughtUp,
  conversationLeft,
  conversationOpened,
  historyDropped,
  historyRestored,
  messageFetched,
  olderPageFetched,
} = conversationsSlice.actions;

export const {
  selectCatchUpFailure,
  selectHistories,
  selectHistory,
  selectViewedChannelId,
} = conversationsSlice.selectors;
