import type { ReportedIncident } from '../adapter.js';
import { groupBy } from '../common/groupBy.js';

// The source has no incident ids. A source id is a key made of the row's constant fields, plus an
// occurrence index that distinguishes incidents with equal keys: "<key>#<index>".

type IdentifiedIncident = Pick<ReportedIncident, 'sourceId' | 'status'>;

const OCCURRENCE_SUFFIX = /#(\d+)$/;

function getOccurrenceIndex({ sourceId }: IdentifiedIncident): number {
  return Number(OCCURRENCE_SUFFIX.exec(sourceId)?.[1]);
}

function getKey({ sourceId }: IdentifiedIncident): string {
  return sourceId.replace(OCCURRENCE_SUFFIX, '');
}

/** The `count` highest occurrence indexes of `incidents`, in ascending order. */
function listHighestIndexes(incidents: IdentifiedIncident[], count: number): number[] {
  return incidents
    .map(getOccurrenceIndex)
    .sort((a, b) => b - a)
    .slice(0, count)
    .reverse();
}

/** Pairs the rows of one key with occurrence indexes. */
function assignOccurrenceIndexes(
  rows: ReportedIncident[],
  storedIncidents: IdentifiedIncident[],
): [ReportedIncident, number][] {
  // Rows with one key can differ in their label, which must not depend on the order of the feed.
  const sortedRows = rows.toSorted((a, b) =>
    (a.typeText ?? '').localeCompare(b.typeText ?? '', 'de'),
  );
  const activeRows = sortedRows.filter((row) => row.status === 'active');
  const endedRows = sortedRows.filter((row) => row.status === 'ended');

  // An active row never takes the index of an ended incident: it is a further occurrence.
  const activeIndexes = listHighestIndexes(
    storedIncidents.filter((stored) => stored.status === 'active'),
    activeRows.length,
  );
  const takenIndexes = new Set(activeIndexes);
  const endedIndexes = listHighestIndexes(
    storedIncidents.filter((stored) => !takenIndexes.has(getOccurrenceIndex(stored))),
    endedRows.length,
  );
  let [highestIndex = 0] = listHighestIndexes(storedIncidents, 1);

  return [...endedRows, ...activeRows].map((row) => {
    const availableIndexes = row.status === 'active' ? activeIndexes : endedIndexes;
    return [row, availableIndexes.shift() ?? ++highestIndex];
  });
}

/** Gives each row the id of the stored incident that it continues, or else the next free one. */
export function assignSourceIds(
  rows: ReportedIncident[],
  storedIncidents: IdentifiedIncident[],
): ReportedIncident[] {
  const storedGroups = groupBy(storedIncidents, getKey);
  const sourceIds = new Map<ReportedIncident, string>();
  for (const [key, group] of groupBy(rows, getKey)) {
    for (const [row, index] of assignOccurrenceIndexes(group, storedGroups.get(key) ?? [])) {
      sourceIds.set(row, `${key}#${index}`);
    }
  }
  return rows.map((row) => ({ ...row, sourceId: sourceIds.get(row) ?? row.sourceId }));
}
