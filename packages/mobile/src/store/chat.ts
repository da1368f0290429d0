import { createSlice } from '@reduxjs/toolkit';

export type ChatState = object;

const initialState: ChatState = {};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {},
});
