// The short message that floats over the screen for a moment.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ToastState = { message: string } | null;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<string>) => ({
      message: payload,
    }),
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
