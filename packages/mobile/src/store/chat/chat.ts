// The little of chat that is kept as state: half-typed messages, how far the
// rider has read, and which histories the phone has a file of.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { historyDropped, historyRestored } from './conversations';

export interface Receipt {
  channelId: string;
  seq: number;
}

interface Draft {
  channelId: string;
  text: string;
  replyToId?: string;
}

type DraftChanges = Partial<Draft> & Pick<Draft, 'channelId'>;

export interface ChatState {
  drafts: Draft[];
  /** Reading that the server has not heard of yet. */
  unsentReads: Receipt[];
  copiedChannelIds: string[];
}

const initialState: ChatState = {
  drafts: [],
  unsentReads: [],
  copiedChannelIds: [],
};

function draftIn(state: ChatState, channelId: string): Draft | undefined {
  return state.drafts.find(draft => draft.channelId === channelId);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftEdited(state, { payload }: PayloadAction<DraftChanges>) {
      const before = draftIn(state, payload.channelId);
      const after = { text: '', ...before, ...payload };
      state.drafts = state.drafts.filter(draft => draft !== before);
      if (after.text || after.replyToId) state.drafts.push(after);
    },
    messagesRead(state, { payload }: PayloadAction<Receipt>) {
      state.unsentReads = state.unsentReads
        .filter(({ channelId }) => channelId !== payload.channelId)
        .concat(payload);
    },
    readReported(state, { payload }: PayloadAction<Receipt>) {
      state.unsentReads = state.unsentReads.filter(
        read => read.channelId !== payload.channelId || read.seq > payload.seq
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(historyRestored, ({ copiedChannelIds }, { payload }) => {
        if (!copiedChannelIds.includes(payload.channelId))
          copiedChannelIds.push(payload.channelId);
      })
      .addCase(historyDropped, (state, { payload: channelId }) => {
        state.copiedChannelIds = state.copiedChannelIds.filter(
          id => id !== channelId
        );
      }),
  selectors: {
    selectDraftText: (state, channelId: string) =>
      draftIn(state, channelId)?.text ?? '',
    selectReplyToId: (state, channelId: string) =>
      draftIn(state, channelId)?.replyToId,
    selectUnsentReads: state => state.unsentReads,
    selectUnsentReadSeq: ({ unsentReads }, channelId: string) =>
      unsentReads.find(read => read.channelId === channelId)?.seq ?? 0,
    selectCopiedChannelIds: state => state.copiedChannelIds,
  },
});

export const { draftEdited, messagesRead, readReported } = chatSlice.actions;

export const {
  selectCopiedChannelIds,
  selectDraftText,
  selectReplyToId,
  selectUnsentReads,
  selectUnsentReadSeq,
} = chatSlice.selectors;
