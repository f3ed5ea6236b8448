import type { ReportedIncident } from '../adapter.js';
import { groupBy } from '../common/groupBy.js';

// The source has no incident ids. A source id is a key made of the row's constant fields, plus an
// occurrence index that distinguishes incidents with equal keys: "<key>#<index>".

type IdentifiedIncident = Pick<ReportedIncident, 'sourceId' | 'status' | 'typeText'>;

const OCCURRENCE_SUFFIX = /#(\d+)$/;

function getOccurrenceIndex({ sourceId }: IdentifiedIncident): number {
  return Number(OCCURRENCE_SUFFIX.exec(sourceId)?.[1]);
}

function getKey({ sourceId }: IdentifiedIncident): string {
  return sourceId.replace(OCCURRENCE_SUFFIX, '');
}

function getLabel({ typeText }: IdentifiedIncident): string {
  return typeText ?? '';
}

function omitIndexes(
  incidents: IdentifiedIncident[],
  indexes: Iterable<number>,
): IdentifiedIncident[] {
  const omittedIndexes = new Set(indexes);
  return incidents.filter((incident) => !omittedIndexes.has(getOccurrenceIndex(incident)));
}

/** The `count` highest occurrence indexes of `incidents`, in ascending order. */
function listHighestIndexes(incidents: IdentifiedIncident[], count: number): number[] {
  return incidents
    .map(getOccurrenceIndex)
    .sort((a, b) => b - a)
    .slice(0, count)
    .reverse();
}

/** Pairs as many of `rows` as possible with the occurrence index of a stored incident. */
function matchStoredIndexes(
  rows: ReportedIncident[],
  storedIncidents: IdentifiedIncident[],
): [ReportedIncident, number][] {
  const activeRowCount = rows.filter((row) => row.status === 'active').length;
  // An active row never takes the index of an ended incident: it is a further occurrence.
  const activeIndexes = listHighestIndexes(
    storedIncidents.filter((stored) => stored.status === 'active'),
    activeRowCount,
  );
  const endedIndexes = listHighestIndexes(
    omitIndexes(storedIncidents, activeIndexes),
    rows.length - activeRowCount,
  );
  return rows.flatMap((row) => {
    const index = (row.status === 'active' ? activeIndexes : endedIndexes).shift();
    return index === undefined ? [] : [[row, index]];
  });
}

/** Pairs the rows of one key with occurrence indexes. */
function assignOccurrenceIndexes(
  rows: ReportedIncident[],
  storedIncidents: IdentifiedIncident[],
): [ReportedIncident, number][] {
  // Ended rows first. The result must not depend on the order of the feed.
  const sortedRows = rows.toSorted(
    (a, b) => b.status.localeCompare(a.status) || getLabel(a).localeCompare(getLabel(b), 'de'),
  );
  // Rows with one key can differ in their label, and an equal label is the better match.
  const storedByLabel = groupBy(storedIncidents, getLabel);
  const labelMatches = new Map(
    [...groupBy(sortedRows, getLabel)].flatMap(([label, group]) =>
      matchStoredIndexes(group, storedByLabel.get(label) ?? []),
    ),
  );
  const otherMatches = new Map(
    matchStoredIndexes(
      sortedRows.filter((row) => !labelMatches.has(row)),
      omitIndexes(storedIncidents, labelMatches.values()),
    ),
  );
  let [highestIndex = 0] = listHighestIndexes(storedIncidents, 1);
  return sortedRows.map((row) => [
    row,
    labelMatches.get(row) ?? otherMatches.get(row) ?? ++highestIndex,
  ]);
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
