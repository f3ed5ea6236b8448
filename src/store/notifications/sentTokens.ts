import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { createPersistedReducer } from '../persistence';

const sentTokensSchema = v.object({ pushTokens: v.array(v.string()) });

const initialState: v.InferOutput<typeof sentTokensSchema> = { pushTokens: [] };

/** Every token that the server may hold: from before its first PUT until a confirmed DELETE. */
const sentTokensSlice = createSlice({
  name: 'sentTokens',
  initialState,
  reducers: {
    addSentToken: (state, { payload: pushToken }: PayloadAction<string>) => {
      if (!state.pushTokens.includes(pushToken)) state.pushTokens.push(pushToken);
    },
    removeSentToken: (state, { payload: pushToken }: PayloadAction<string>) => {
      state.pushTokens = state.pushTokens.filter((sentToken) => sentToken !== pushToken);
    },
  },
});

export const { addSentToken, removeSentToken } = sentTokensSlice.actions;

export const sentTokensReducer = createPersistedReducer(sentTokensSlice.reducer, {
  key: 'sentTokens',
  schema: sentTokensSchema,
});
