import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { api } from '@/services/api';
import { operatorConfigSchema } from '@/services/api/responseSchemas';
import { createPersistedReducer } from '../persistence';

const pushServerSchema = v.object({
  /** Every token that the server may hold: from before its first PUT until a confirmed DELETE. */
  sentTokens: v.array(v.string()),
  /** The providers for which the server has credentials. Null until it has said so. */
  providers: v.fallback(v.nullable(operatorConfigSchema.entries.pushProviders), null),
});

const initialState: v.InferOutput<typeof pushServerSchema> = { sentTokens: [], providers: null };

/** What this device knows about the server's side of push. */
const pushServerSlice = createSlice({
  name: 'pushServer',
  initialState,
  reducers: {
    addSentToken: (state, { payload: pushToken }: PayloadAction<string>) => {
      if (!state.sentTokens.includes(pushToken)) state.sentTokens.push(pushToken);
    },
    removeSentToken: (state, { payload: pushToken }: PayloadAction<string>) => {
      state.sentTokens = state.sentTokens.filter((sentToken) => sentToken !== pushToken);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.getConfig.matchFulfilled, (state, { payload }) => {
      state.providers = payload.pushProviders;
    }),
});

export const { addSentToken, removeSentToken } = pushServerSlice.actions;

export const pushServerReducer = createPersistedReducer(pushServerSlice.reducer, {
  key: 'pushServer',
  schema: pushServerSchema,
});
