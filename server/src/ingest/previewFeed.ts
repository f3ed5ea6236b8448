import type { Incident } from '../incidents/schemas.js';
import { serializeIncident } from '../incidents/serializeIncident.js';
import type { Feed } from '../sources/adapter.js';
import type { StateCode } from '../states/states.js';
import { reconcileFeed } from './reconcileFeed.js';
import { capSourceTimestamp } from './sourceTimestamp.js';

/** Pure. The incidents that the API would publish after ingesting `feed` into an empty database. */
export function previewFeed(
  stateCode: StateCode,
  feed: Feed,
  fetchedAt: Date,
): (Incident & { sourceId: string })[] {
  const { changedIncidents, departments } = reconcileFeed(feed.incidents, [], {
    stateCode,
    fetchedAt,
    previousOkAt: null,
    sourceUpdatedAt: capSourceTimestamp(feed.sourceUpdatedAt, fetchedAt),
  });
  const departmentNames = new Map(departments.map(({ id, name }) => [id, name]));
  return changedIncidents.map((incident) => ({
    sourceId: incident.sourceId,
    ...serializeIncident(incident, departmentNames),
  }));
}
