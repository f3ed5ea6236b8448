import type { TFunction } from 'i18next';
import type { Incident } from '@/services/api';
import { HOUR_MS, toViennaTime } from './viennaTime';

export interface HourGroup {
  key: string;
  /** Epoch milliseconds. Null for the incidents that have a date but no time. */
  hourStartMs: number | null;
  data: Incident[];
}

function getHourStartMs({ alarmAt, alarmTimePrecision }: Incident): number | null {
  return alarmTimePrecision === 'date' ? null : Math.floor(Date.parse(alarmAt) / HOUR_MS) * HOUR_MS;
}

/** Groups one day's incidents: latest hour first, those without a time last. */
export function groupIncidentsByHour(incidents: Incident[]): HourGroup[] {
  const groups = new Map<number | null, HourGroup>();
  for (const incident of incidents) {
    const hourStartMs = getHourStartMs(incident);
    const group = groups.get(hourStartMs) ?? { key: String(hourStartMs), hourStartMs, data: [] };
    group.data.push(incident);
    groups.set(hourStartMs, group);
  }
  return [...groups.values()].sort(
    (first, second) => (second.hourStartMs ?? 0) - (first.hourStartMs ?? 0),
  );
}

/** The hour that repeats when daylight saving time ends gets two distinct titles. */
export function formatHourTitle(t: TFunction, hourStartMs: number | null): string {
  if (hourStartMs === null) return t('history.withoutTime');
  const { time } = toViennaTime(hourStartMs);
  const hour = time.slice(0, 2);
  if (toViennaTime(hourStartMs + HOUR_MS).time === time)
    return t('history.hour.summerTime', { hour });
  if (toViennaTime(hourStartMs - HOUR_MS).time === time)
    return t('history.hour.standardTime', { hour });
  return t('history.hour.unique', { hour });
}
