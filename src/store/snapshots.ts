import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { createTransform } from 'redux-persist';
import * as v from 'valibot';
import { STATE_CODES } from '@/constants/states';
import { api, type Incident, type StateCode, type StateIncidents } from '@/services/api';
import { stateIncidentsSchema, timestampSchema } from '@/services/api/responseSchemas';
import { createPersistedReducer } from './persistence';

// Android cannot read a stored value above about 2 MB and limits all of them to 6 MB.
// redux-persist escapes the JSON once more, which turns this into less than 800 KB.
const MAX_STORED_CHARACTERS = 650_000;

/** The last response for one state. */
export interface Snapshot extends StateIncidents {
  /** Device time at which the response arrived. */
  fetchedAt: string;
  /** Exceeds the length of `incidents` when the oldest did not fit into device storage. */
  reportedIncidentCount: number;
}

interface SnapshotState {
  snapshot: Snapshot | null;
}

const snapshotStateSchema = v.object({
  snapshot: v.nullable(
    v.object({
      ...stateIncidentsSchema.entries,
      fetchedAt: timestampSchema,
      reportedIncidentCount: v.number(),
    }),
  ),
});

/** Keeps the identity of unchanged incidents, and of an unchanged array, for memoized components. */
function reuseUnchangedIncidents(previous: Incident[], received: Incident[]): Incident[] {
  const previousById = new Map(previous.map((incident) => [incident.id, incident]));
  const incidents = received.map((incident) =>
    copyWithStructuralSharing(previousById.get(incident.id), incident),
  );
  const isUnchanged =
    incidents.length === previous.length &&
    incidents.every((incident, index) => incident === previous[index]);
  return isUnchanged ? previous : incidents;
}

function limitSnapshotSize(snapshot: Snapshot | null): Snapshot | null {
  if (!snapshot) return null;
  let characterCount = 0;
  const incidents = snapshot.incidents.filter((incident) => {
    characterCount += JSON.stringify(incident).length;
    return characterCount <= MAX_STORED_CHARACTERS;
  });
  return { ...snapshot, incidents };
}

function createSnapshotReducer(stateCode: StateCode): Reducer<SnapshotState> {
  return (state = { snapshot: null }, action) => {
    if (!api.endpoints.getStateIncidents.matchFulfilled(action)) return state;
    const { payload, meta } = action;
    if (payload.stateCode !== stateCode) return state;
    return {
      snapshot: {
        ...payload,
        incidents: reuseUnchangedIncidents(state.snapshot?.incidents ?? [], payload.incidents),
        reportedIncidentCount: payload.incidents.length,
        fetchedAt: new Date(meta.fulfilledTimeStamp).toISOString(),
      },
    };
  };
}

type SnapshotReducers = Record<StateCode, ReturnType<typeof createPersistedReducer<SnapshotState>>>;

export const snapshotsReducer = combineReducers(
  Object.fromEntries(
    STATE_CODES.map((stateCode) => [
      stateCode,
      createPersistedReducer(createSnapshotReducer(stateCode), {
        key: `snapshot:${stateCode}`,
        isCache: true,
        schema: snapshotStateSchema,
        transforms: [createTransform(limitSnapshotSize, null, { whitelist: ['snapshot'] })],
      }),
    ]),
  ) as SnapshotReducers,
);
