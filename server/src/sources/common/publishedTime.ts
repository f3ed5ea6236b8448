import { parseViennaDateTime } from '../../time/vienna.js';
import type { PublishedAlarmTime } from '../adapter.js';

const EARLIEST_PLAUSIBLE_TIME_MS = Date.UTC(2000, 0, 1);
const MAX_FUTURE_OFFSET_MS = 366 * 24 * 60 * 60 * 1000;

/**
 * The instant of the Unix time `timeMs`, or null if it is NaN, before the year 2000 or more than a
 * year after `fetchedAt`. Such values are placeholders or unit errors, not times.
 */
export function createPlausibleInstant(timeMs: number, fetchedAt: Date): Date | null {
  const isPlausible =
    timeMs >= EARLIEST_PLAUSIBLE_TIME_MS && timeMs <= fetchedAt.getTime() + MAX_FUTURE_OFFSET_MS;
  return isPlausible ? new Date(timeMs) : null;
}

/** Reads the Europe/Vienna time `DD.MM.YYYY HH:mm[:ss]`. An invalid `text` counts as missing. */
export function parseLocalAlarmTime(text: string | null, fetchedAt: Date): PublishedAlarmTime {
  const [instant, laterInstant] = parseViennaDateTime(text ?? '');
  if (!instant || !createPlausibleInstant(instant.getTime(), fetchedAt)) return { kind: 'missing' };
  return laterInstant
    ? { kind: 'ambiguous', earlierInstant: instant, laterInstant }
    : { kind: 'instant', instant };
}

/** Orders alarm times chronologically, with those that lack a time of day last. */
export function getAlarmSortKey(alarmTime: PublishedAlarmTime): number {
  if (alarmTime.kind === 'instant') return alarmTime.instant.getTime();
  return alarmTime.kind === 'ambiguous' ? alarmTime.earlierInstant.getTime() : Infinity;
}
