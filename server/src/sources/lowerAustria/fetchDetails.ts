import pMap from 'p-map';
import type { StoredIncident } from '../../db/schema/incidents.js';
import type { Department } from '../../departments/schemas.js';
import type { DetailContext, Feed } from '../adapter.js';
import { requestSourceBody } from '../request.js';
import { getAlarmSortKey } from '../common/publishedTime.js';
import { SourceError } from '../sourceError.js';
import { parseDetail } from './departments.js';
import type { LowerAustriaIncident } from './parseFeed.js';

const DETAIL_PATH = 'getEinsatzData.ashx';

const MAX_REQUESTS_PER_POLL = 25;
const MAX_CONCURRENT_REQUESTS = 4;
const TOTAL_TIMEOUT_MS = 10_000;

const MINUTE_MS = 60_000;
/** Departments mostly join in the first hour, which is also when they cause a notification. */
const RECENT_INCIDENT_AGE_MS = 60 * MINUTE_MS;
const RECENT_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const REFRESH_INTERVAL_MS = 6 * MINUTE_MS;

/** When the next detail request is due, in Unix milliseconds. */
function getDueTime(stored: StoredIncident | undefined, fetchedAt: Date): number {
  if (!stored) return 0;
  if (!stored.detailFetchedAt) return 1;
  const isRecent = fetchedAt.getTime() - stored.alarmAt.getTime() < RECENT_INCIDENT_AGE_MS;
  const intervalMs = isRecent ? RECENT_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS;
  return stored.detailFetchedAt.getTime() + intervalMs;
}

/** New incidents first, then those still without details, then the longest overdue ones. */
function selectDueIncidents(
  incidents: LowerAustriaIncident[],
  { storedIncidents, fetchedAt }: DetailContext,
): LowerAustriaIncident[] {
  const storedBySourceId = new Map(storedIncidents.map((stored) => [stored.sourceId, stored]));
  return incidents
    .filter((incident) => incident.detailToken !== null)
    .map((incident) => ({
      incident,
      dueTime: getDueTime(storedBySourceId.get(incident.sourceId), fetchedAt),
      alarmTime: getAlarmSortKey(incident.alarmTime),
    }))
    .filter(({ dueTime }) => dueTime <= fetchedAt.getTime())
    .sort((a, b) => a.dueTime - b.dueTime || b.alarmTime - a.alarmTime)
    .slice(0, MAX_REQUESTS_PER_POLL)
    .map(({ incident }) => incident);
}

async function requestDepartments(
  { detailToken, zone }: LowerAustriaIncident,
  listUrl: string,
  signal: AbortSignal,
): Promise<Department[]> {
  const url = new URL(`${DETAIL_PATH}?id=${encodeURIComponent(detailToken ?? '')}`, listUrl);
  return parseDetail(await requestSourceBody(url.href, { signal }), zone);
}

/** Adds departments to the incidents that are due. All others retain `departments: null`. */
export async function fetchDetails(
  feed: Feed<LowerAustriaIncident>,
  context: DetailContext,
  totalTimeoutMs = TOTAL_TIMEOUT_MS,
): Promise<Feed<LowerAustriaIncident>> {
  const timeoutSignal = AbortSignal.timeout(totalTimeoutMs);
  const signal = AbortSignal.any([context.signal, timeoutSignal]);
  const departmentsBySourceId = new Map<string, Department[]>();
  const warnings = [...feed.warnings];
  const sourceIdsWithDepartments = new Set(
    context.storedIncidents
      .filter(({ departmentIds }) => departmentIds.length > 0)
      .map(({ sourceId }) => sourceId),
  );

  await pMap(
    selectDueIncidents(feed.incidents, context),
    async (incident) => {
      try {
        const departments = await requestDepartments(incident, context.listUrl, signal);
        // Units stay listed after their return, so an emptied list is a faulty response.
        if (departments.length === 0 && sourceIdsWithDepartments.has(incident.sourceId)) {
          throw new SourceError('Response no longer lists any department');
        }
        departmentsBySourceId.set(incident.sourceId, departments);
      } catch (error) {
        if (!(error instanceof SourceError)) throw error;
        const cause = timeoutSignal.aborted
          ? `Detail requests exceeded ${totalTimeoutMs} ms in total`
          : error.message;
        warnings.push(`Details of incident ${incident.sourceId} are unavailable: ${cause}`);
      }
    },
    { concurrency: MAX_CONCURRENT_REQUESTS },
  );

  const incidents = feed.incidents.map((incident) => ({
    ...incident,
    departments: departmentsBySourceId.get(incident.sourceId) ?? null,
  }));
  return { ...feed, incidents, warnings };
}
