import { createSelector } from '@reduxjs/toolkit';
import { api, type Incident } from '@/services/api';
import type { RootState } from './store';

const { getHistory, getDepartmentIncidents } = api.endpoints;

function listCachedResponses(
  state: Pick<RootState, 'api'>,
): ({ incidents: Incident[] } | undefined)[] {
  return [
    ...api.util
      .selectCachedArgsForQuery(state, 'getHistory')
      .map((queryArg) => getHistory.select(queryArg)(state).data),
    ...api.util
      .selectCachedArgsForQuery(state, 'getDepartmentIncidents')
      .map((queryArg) => getDepartmentIncidents.select(queryArg)(state).data),
  ];
}

/** The most recent copy of an incident among all snapshots and cached responses. */
export const selectLoadedIncident = createSelector(
  [
    (state: RootState) => state.snapshots,
    (state: RootState) => state.api,
    (_state: RootState, incidentId: string) => incidentId,
  ],
  (snapshots, apiState, incidentId): Incident | undefined => {
    const incidentLists = [
      ...Object.values(snapshots).map(({ snapshot }) => snapshot),
      ...listCachedResponses({ api: apiState }),
    ];
    const copies = [
      api.endpoints.getIncident.select({ id: incidentId })({ api: apiState }).data,
      ...incidentLists.map((list) => list?.incidents.find(({ id }) => id === incidentId)),
    ].filter((incident) => incident !== undefined);
    return copies.sort(
      (first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt),
    )[0];
  },
);
