import type { StoredIncident } from '../db/schema/incidents.js';
import type { Department } from '../departments/schemas.js';
import type { Incident } from '../incidents/schemas.js';

export type IncidentClassification = Pick<
  Incident,
  'type' | 'typeCode' | 'typeText' | 'isDrill' | 'isDrillUncertain'
>;

export type IncidentLocation = Pick<
  Incident,
  'districtId' | 'municipality' | 'locationText' | 'lat' | 'lon' | 'locationPrecision'
>;

/** What a source publishes about the alarm time. Reconciliation derives `alarmAt` from it. */
export type PublishedAlarmTime =
  | { kind: 'instant'; instant: Date }
  /** A local time in the hour that repeats when daylight saving time ends. */
  | { kind: 'ambiguous'; earlierInstant: Date; laterInstant: Date }
  /** A Europe/Vienna date as `YYYY-MM-DD`, without a time of day. */
  | { kind: 'date'; date: string }
  | { kind: 'missing' };

/** One incident as a single response reports it. */
export interface ReportedIncident extends IncidentClassification, IncidentLocation {
  sourceId: string;
  status: Incident['status'];
  alarmTime: PublishedAlarmTime;
  /** The end time if the source publishes one; never an inferred time. */
  endedAt: Date | null;
  /** Null when this poll says nothing about departments: the stored ones are retained. */
  departments: Department[] | null;
}

export interface Feed<Row extends ReportedIncident = ReportedIncident> {
  /** In order of each incident's first row. */
  incidents: Row[];
  sourceUpdatedAt: Date | null;
  skippedRowCount: number;
  warnings: string[];
}

export interface DetailContext {
  listUrl: string;
  fetchedAt: Date;
  /** The stored incidents with the feed's source ids. */
  storedIncidents: StoredIncident[];
  signal: AbortSignal;
}

/** A department as an operator's list names it. */
export interface DirectoryEntry {
  name: string;
  number: string | null;
}

/** A poll runs `parseFeed`, then `assignSourceIds` and `fetchDetails` where they are defined. */
export interface SourceAdapter<Row extends ReportedIncident = ReportedIncident> {
  /** Null when the operator has to supply the URL. */
  defaultUrl: string | null;
  /** How long an active incident may be absent from successful polls before it ends. */
  absenceGracePeriodMs: number;
  /** Pure. Throws `SourceError` if `body` is unusable as a whole. */
  parseFeed(body: string, fetchedAt: Date): Feed<Row>;
  /**
   * Pure. For a source without ids of its own. `storedIncidents` holds the state's active
   * incidents and all of its incidents since the start of the feed's earliest alarm date.
   */
  assignSourceIds?(incidents: Row[], storedIncidents: StoredIncident[]): Row[];
  /** Requests what the list omits. A failed request becomes a warning, never a rejection. */
  fetchDetails?(feed: Feed<Row>, context: DetailContext): Promise<Feed<Row>>;
  /**
   * Pure. Gives `entry` the id that the department has in this source's feed. Returns null if
   * `entry.name` denotes no department; throws `SourceError` if the id needs a missing number.
   */
  parseDirectoryEntry(entry: DirectoryEntry): Department | null;
}
