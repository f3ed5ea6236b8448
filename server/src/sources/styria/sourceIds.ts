import type { ReportedIncident } from '../adapter.js';

// The source has no incident ids. A source id is a key made of the row's constant fields, plus an
// occurrence index that distinguishes incidents with equal keys: "<key>#<index>".

type IdentifiedIncident = Pick<ReportedIncident, 'sourceId' | 'status'>;

const OCCURRENCE_SUFFIX = /#(\d+)$/;

function getOccurrenceIndex({ sourceId }: IdentifiedIncident): number {
  return Number(OCCURRENCE_SUFFIX.exec(sourceId)?.[1]);
}

function groupByKey<Incident extends IdentifiedIncident>(
  incidents: Incident[],
): Map<string, Incident[]> {
  const groups = new Map<string, Incident[]>();
  for (const incident of incidents) {
    const key = incident.sourceId.replace(OCCURRENCE_SUFFIX, '');
    const group = groups.get(key) ?? [];
    group.push(incident);
    groups.set(key, group);
  }
  return groups;
}

/** Pairs the rows of one key with occurrence indexes. */
function assignOccurrenceIndexes(
  rows: ReportedIncident[],
  storedIncidents: IdentifiedIncident[],
): [ReportedIncident, number][] {
  const activeRows = rows.filter((row) => row.status === 'active');
  const endedRows = rows.filter((row) => row.status === 'ended');
  const newestFirst = storedIncidents.toSorted(
    (a, b) => getOccurrenceIndex(b) - getOccurrenceIndex(a),
  );
  const storedIndexes = newestFirst.map(getOccurrenceIndex);

  // An active row never takes the index of an ended incident: it is a further occurrence.
  const activeIndexes = newestFirst
    .filter((stored) => stored.status === 'active')
    .slice(0, activeRows.length)
    .map(getOccurrenceIndex);
  const remainingIndexes = storedIndexes.filter((index) => !activeIndexes.includes(index));
  let highestIndex = storedIndexes[0] ?? 0;

  return [...endedRows, ...activeRows].map((row) => {
    const availableIndexes = row.status === 'active' ? activeIndexes : remainingIndexes;
    return [row, availableIndexes.shift() ?? ++highestIndex];
  });
}

/** Gives each row the id of the stored incident that it continues, or else the next free one. */
export function assignSourceIds(
  rows: ReportedIncident[],
  storedIncidents: IdentifiedIncident[],
): ReportedIncident[] {
  const storedGroups = groupByKey(storedIncidents);
  const sourceIds = new Map<ReportedIncident, string>();
  for (const [key, group] of groupByKey(rows)) {
    for (const [row, index] of assignOccurrenceIndexes(group, storedGroups.get(key) ?? [])) {
      sourceIds.set(row, `${key}#${index}`);
    }
  }
  return rows.map((row) => ({ ...row, sourceId: sourceIds.get(row) ?? row.sourceId }));
}
