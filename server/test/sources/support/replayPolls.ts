import { reconcileFeed } from '../../../src/ingest/reconcileFeed.js';
import { getTimeAtMinute } from '../../support/clock.js';

/**
 * Parses and reconciles one poll per entry of `rowsByMinute`, without a database. Returns the
 * resulting incidents in order of first appearance.
 */
export function replayPolls({ stateCode, parseRows }, rowsByMinute) {
  const incidentsById = new Map();
  let previousOkAt = null;
  for (const [minute, rows] of Object.entries(rowsByMinute)) {
    const fetchedAt = getTimeAtMinute(Number(minute));
    const poll = { stateCode, fetchedAt, previousOkAt, sourceUpdatedAt: null };
    const result = reconcileFeed(parseRows(rows).incidents, [...incidentsById.values()], poll);
    for (const incident of result.changedIncidents) incidentsById.set(incident.id, incident);
    previousOkAt = fetchedAt;
  }
  return [...incidentsById.values()];
}
