import type { SerializedError } from '@reduxjs/toolkit';
import { generatedApi } from './api.generated';
import type { ApiError } from './baseApi';
import * as schemas from './responseSchemas';

export type * from './api.generated';

/** A response that fails its schema counts as no response. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getStates: { responseSchema: schemas.stateListSchema },
    getStateIncidents: { responseSchema: schemas.stateIncidentsSchema },
    getIncident: { responseSchema: schemas.incidentSchema },
    getHistory: { responseSchema: schemas.historySchema },
    searchDepartments: { responseSchema: schemas.departmentSearchResultSchema },
    getDepartmentIncidents: { responseSchema: schemas.departmentIncidentsSchema },
    getConfig: { responseSchema: schemas.operatorConfigSchema },
    putSubscription: { responseSchema: schemas.noContentSchema },
    deleteSubscription: { responseSchema: schemas.noContentSchema },
  },
});

export function isNotFoundError(error: ApiError | SerializedError | undefined): boolean {
  return error !== undefined && 'status' in error && error.status === 404;
}

/** Query options that refresh every minute while the app is in the foreground. */
export const POLLING_OPTIONS = { pollingInterval: 60_000, skipPollingIfUnfocused: true };
