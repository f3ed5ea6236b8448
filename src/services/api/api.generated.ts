import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStates: build.query<GetStatesApiResponse, GetStatesApiArg>({
      query: () => ({ url: `/states` }),
    }),
    getStateIncidents: build.query<GetStateIncidentsApiResponse, GetStateIncidentsApiArg>({
      query: (queryArg) => ({
        url: `/states/${encodeURIComponent(String(queryArg.code))}/incidents`,
      }),
    }),
    getIncident: build.query<GetIncidentApiResponse, GetIncidentApiArg>({
      query: (queryArg) => ({ url: `/incidents/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    getHistory: build.query<GetHistoryApiResponse, GetHistoryApiArg>({
      query: (queryArg) => ({
        url: `/history`,
        params: {
          state: queryArg.state,
          date: queryArg.date,
        },
      }),
    }),
    searchDepartments: build.query<SearchDepartmentsApiResponse, SearchDepartmentsApiArg>({
      query: (queryArg) => ({
        url: `/departments`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getDepartmentIncidents: build.query<
      GetDepartmentIncidentsApiResponse,
      GetDepartmentIncidentsApiArg
    >({
      query: (queryArg) => ({
        url: `/departments/${encodeURIComponent(String(queryArg.id))}/incidents`,
      }),
    }),
    putSubscription: build.mutation<PutSubscriptionApiResponse, PutSubscriptionApiArg>({
      query: (queryArg) => ({ url: `/subscription`, method: 'PUT', body: queryArg.subscription }),
    }),
    deleteSubscription: build.mutation<DeleteSubscriptionApiResponse, DeleteSubscriptionApiArg>({
      query: (queryArg) => ({
        url: `/subscription`,
        method: 'DELETE',
        body: queryArg.subscriptionKey,
      }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetStatesApiResponse = /** status 200 OK */ StateList;
export type GetStatesApiArg = void;
export type GetStateIncidentsApiResponse = /** status 200 OK */ StateIncidents;
export type GetStateIncidentsApiArg = {
  code: 'NO' | 'OO' | 'ST' | 'T' | 'V' | 'B';
};
export type GetIncidentApiResponse = /** status 200 OK */ Incident;
export type GetIncidentApiArg = {
  id: string;
};
export type GetHistoryApiResponse = /** status 200 OK */ History;
export type GetHistoryApiArg = {
  state: 'NO' | 'OO' | 'ST' | 'T' | 'V' | 'B';
  date: string;
};
export type SearchDepartmentsApiResponse = /** status 200 OK */ DepartmentSearchResult;
export type SearchDepartmentsApiArg = {
  q: string;
};
export type GetDepartmentIncidentsApiResponse = /** status 200 OK */ DepartmentIncidents;
export type GetDepartmentIncidentsApiArg = {
  id: string;
};
export type PutSubscriptionApiResponse = unknown;
export type PutSubscriptionApiArg = {
  subscription: Subscription;
};
export type DeleteSubscriptionApiResponse = unknown;
export type DeleteSubscriptionApiArg = {
  subscriptionKey: SubscriptionKey;
};
export type GetConfigApiResponse = /** status 200 OK */ OperatorConfig;
export type GetConfigApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type StateCode = 'NO' | 'OO' | 'ST' | 'T' | 'V' | 'B';
export type State = {
  code: StateCode;
  name: string;
  alertsSupported: boolean;
  sourceName: string;
  sourceUrl: string;
  /** False when no source is connected for the state. */
  sourceConfigured: boolean;
  /** False after a failed poll, and when `lastOkAt` is over three minutes old. */
  sourceOk: boolean;
  /** Time of the last successful poll. */
  lastOkAt: string | null;
  /** Current only while `sourceOk` is true. */
  activeIncidentCount: number;
};
export type StateList = {
  states: State[];
};
export type Problem = {
  title: string;
  status: number;
  detail: string;
};
export type IncidentType = 'fire' | 'technical' | 'hazmat' | 'rescue' | 'other';
export type LocationPrecision = 'exact' | 'municipality' | 'district' | 'none';
export type AlarmTimePrecision = 'exact' | 'first_seen' | 'date';
export type IncidentStatus = 'active' | 'ended';
export type DepartmentReference = {
  id: string;
  name: string;
};
export type Incident = {
  /** Stable hash of the state code and the source id. */
  id: string;
  stateCode: StateCode;
  /** Official three-digit district code. */
  districtId: string | null;
  /** Official name where it resolves, otherwise the settlement name as published. */
  municipality: string | null;
  /** A published location that is no settlement, such as a motorway direction. */
  locationText: string | null;
  type: IncidentType;
  /** The source's short code, such as `B2`. */
  typeCode: string | null;
  /** The source's wording. In T and B, the plain meaning of the published code. */
  typeText: string | null;
  isDrill: boolean;
  /** The source does not know whether this is a drill. `isDrill` is true as well. */
  isDrillUncertain: boolean;
  lat: number | null;
  lon: number | null;
  locationPrecision: LocationPrecision;
  alarmAt: string;
  alarmTimePrecision: AlarmTimePrecision;
  endedAt: string | null;
  /** `last_seen`: `endedAt` is the last poll that showed the incident as active. */
  endTimePrecision: ('exact' | 'last_seen' | null) | ('exact' | 'last_seen' | null);
  status: IncidentStatus;
  departmentIds: string[];
  departments: DepartmentReference[];
  /** The source's own timestamp at the poll named by `fetchedAt`. */
  sourceUpdatedAt: string | null;
  /** The poll that last changed this record. */
  fetchedAt: string;
};
export type StateIncidents = {
  stateCode: StateCode;
  /** False when no source is connected for the state. */
  sourceConfigured: boolean;
  /** False after a failed poll, and when `lastOkAt` is over three minutes old. */
  sourceOk: boolean;
  /** Time of the last successful poll. */
  lastOkAt: string | null;
  incidents: Incident[];
};
export type RecordingGap = {
  /** The last successful poll before the gap. */
  startedAt: string;
  /** The first successful poll after the gap. */
  endedAt: string;
};
export type History = {
  /** The source's first successful poll. */
  recordedSince: string | null;
  /** Past outages of at least 10 minutes that overlap the day, oldest first. */
  recordingGaps: RecordingGap[];
  incidents: Incident[];
};
export type Department = {
  id: string;
  name: string;
  stateCode: StateCode;
  /** Set only where it is certain. */
  municipality: string | null;
  /** Set only where it is certain. Distinguishes departments with equal names. */
  districtId: string | null;
};
export type DepartmentSearchResult = {
  departments: Department[];
  /** More than the 50 listed departments match. */
  hasMore: boolean;
};
export type DepartmentIncidents = {
  department: Department;
  incidents: Incident[];
};
export type Subscription = {
  pushToken: string;
  departmentIds: string[];
};
export type SubscriptionKey = {
  pushToken: string;
};
export type PushProvider = 'fcm' | 'apns';
export type OperatorConfig = {
  imprint: {
    name: string;
    address: string;
    email: string;
    registerData: string | null;
  } | null;
  pushProviders: PushProvider[];
};
export type SourceHealth = {
  stateCode: StateCode;
  /** False when no source is connected for the state. */
  sourceConfigured: boolean;
  /** False after a failed poll, and when `lastOkAt` is over three minutes old. */
  sourceOk: boolean;
  /** Time of the last successful poll. */
  lastOkAt: string | null;
  lastError: string | null;
  lastErrorAt: string | null;
  /** Rows that the last accepted response could not provide. */
  skippedRowCount: number;
};
export type Health = {
  /** `degraded`: a connected source is failing. */
  status: 'ok' | 'degraded';
  sources: SourceHealth[];
  /** Notifications waiting to be sent. */
  outboxDepth: number;
};
