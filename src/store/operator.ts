import type { Reducer } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { api, type OperatorConfig } from '@/services/api';
import { operatorConfigSchema } from '@/services/api/responseSchemas';
import { createPersistedReducer } from './persistence';

interface OperatorState {
  /** The last response of `GET /config`, which keeps the imprint readable offline. */
  config: OperatorConfig | null;
}

const storeLastConfig: Reducer<OperatorState> = (state = { config: null }, action) =>
  api.endpoints.getConfig.matchFulfilled(action) ? { config: action.payload } : state;

export const operatorReducer = createPersistedReducer(storeLastConfig, {
  key: 'operator',
  isCache: true,
  schema: v.object({ config: v.nullable(operatorConfigSchema) }),
});
