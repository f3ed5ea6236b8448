import { attachDepartments } from '../incidents/attachDepartments.js';
import { type Incident, incidentSchema } from '../incidents/schemas.js';
import type { Feed } from '../sources/adapter.js';
import type { StateCode } from '../states/states.js';
import { reconcileFeed } from './reconcileFeed.js';
import { capSourceTimestamp } from './sourceTimestamp.js';

const publishedFieldsSchema = incidentSchema.omit({ departments: true });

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
  return changedIncidents.map((row) => {
    const incident = publishedFieldsSchema.parse(JSON.parse(JSON.stringify(row)));
    return { sourceId: row.sourceId, ...attachDepartments(incident, departmentNames) };
  });
}
