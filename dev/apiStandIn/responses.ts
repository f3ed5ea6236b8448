import { STATE_CODES, STATES } from '@/constants/states';
import { de } from '@/locales/de';
import type {
  Department,
  DepartmentIncidents,
  DepartmentSearchResult,
  History,
  Incident,
  OperatorConfig,
  RecordingGap,
  StateCode,
  StateIncidents,
  StateList,
} from '@/services/api';
import { toViennaTime } from '@/utils/viennaTime';

const MAX_SEARCH_RESULTS = 50;

export type SourceStatus = Pick<StateIncidents, 'sourceConfigured' | 'sourceOk' | 'lastOkAt'>;

export interface StandInData {
  incidents: Incident[];
  departments: Department[];
  /** A state without an entry has a source that was polled just now. */
  sourceStatuses: Partial<Record<StateCode, SourceStatus>>;
  recordedSince: string | null;
  /** Reported for every state and day. */
  recordingGaps: RecordingGap[];
  config: OperatorConfig;
  /** Department ids by push token. */
  subscriptions: Record<string, string[]>;
}

function listIncidents(data: StandInData, predicate: (incident: Incident) => boolean): Incident[] {
  return data.incidents
    .filter(predicate)
    .sort((first, second) => second.alarmAt.localeCompare(first.alarmAt));
}

function getStateIncidents(data: StandInData, stateCode: StateCode): StateIncidents {
  return {
    stateCode,
    sourceConfigured: true,
    sourceOk: true,
    lastOkAt: new Date().toISOString(),
    ...data.sourceStatuses[stateCode],
    incidents: listIncidents(
      data,
      (incident) => incident.stateCode === stateCode && incident.status === 'active',
    ),
  };
}

function getStates(data: StandInData): StateList {
  return {
    states: STATE_CODES.map((code) => {
      const { alertsSupported, sourceName, sourceUrl } = STATES[code];
      const { sourceConfigured, sourceOk, lastOkAt, incidents } = getStateIncidents(data, code);
      return {
        code,
        name: de.common.states[code],
        alertsSupported,
        sourceName,
        sourceUrl,
        sourceConfigured,
        sourceOk,
        lastOkAt,
        activeIncidentCount: incidents.length,
      };
    }),
  };
}

function getHistory(data: StandInData, query: URLSearchParams): History {
  return {
    recordedSince: data.recordedSince,
    recordingGaps: data.recordingGaps,
    incidents: listIncidents(
      data,
      ({ stateCode, alarmAt }) =>
        stateCode === query.get('state') && toViennaTime(alarmAt).date === query.get('date'),
    ),
  };
}

function searchDepartments(data: StandInData, searchText: string): DepartmentSearchResult {
  const matches = data.departments.filter(({ name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return {
    departments: matches.slice(0, MAX_SEARCH_RESULTS),
    hasMore: matches.length > MAX_SEARCH_RESULTS,
  };
}

function getDepartmentIncidents(
  data: StandInData,
  departmentId: string,
): DepartmentIncidents | undefined {
  const department = data.departments.find(({ id }) => id === departmentId);
  const incidents = listIncidents(data, ({ departmentIds }) =>
    departmentIds.includes(departmentId),
  );
  return department && { department, incidents };
}

/** The body that the API answers to `GET url`, or undefined for a 404. */
export function getResponseBody(data: StandInData, url: URL): object | undefined {
  const [, resource, id] = url.pathname.split('/');
  switch (resource) {
    case 'states': {
      if (id === undefined) return getStates(data);
      const stateCode = STATE_CODES.find((code) => code === id);
      return stateCode && getStateIncidents(data, stateCode);
    }
    case 'incidents':
      return data.incidents.find((incident) => incident.id === id);
    case 'history':
      return getHistory(data, url.searchParams);
    case 'departments':
      return id === undefined
        ? searchDepartments(data, url.searchParams.get('q') ?? '')
        : getDepartmentIncidents(data, id);
    case 'config':
      return data.config;
    default:
      return undefined;
  }
}
