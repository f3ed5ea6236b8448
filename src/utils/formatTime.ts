import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, toViennaTime } from './viennaTime';

type DateStyle = 'short' | 'weekday' | 'long';

/** Formats a `YYYY-MM-DD` date. Month names come from the translations, so that they are Austrian. */
export function formatDate(t: TFunction, date: string, style: DateStyle): string {
  const utcMidnight = new Date(date);
  const monthIndex = utcMidnight.getUTCMonth();
  return t(`time.date.${style}`, {
    weekday: t('time.shortWeekdays').split(' ')[utcMidnight.getUTCDay()],
    day: utcMidnight.getUTCDate(),
    month: t('time.months').split(' ')[monthIndex],
    shortMonth: t('time.shortMonths').split(' ')[monthIndex],
    year: utcMidnight.getUTCFullYear(),
  });
}

/** The time of day, with its date unless that is `today`. `inline` fits after "at". */
export function formatTimestamp(
  t: TFunction,
  instant: string,
  today: string,
  style: 'standalone' | 'inline' = 'standalone',
): string {
  const { date, time } = toViennaTime(instant);
  if (date === today) return time;
  return t(`time.timestamp.${style}`, { time, date: formatDate(t, date, 'short') });
}

export function formatRelativeTime(t: TFunction, instant: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return t('time.relative.now');
  if (elapsedMs < HOUR_MS)
    return t('time.relative.minutes', { count: Math.floor(elapsedMs / MINUTE_MS) });
  if (elapsedMs < DAY_MS)
    return t('time.relative.hours', { count: Math.floor(elapsedMs / HOUR_MS) });
  return t('time.relative.days', { count: Math.floor(elapsedMs / DAY_MS) });
}

export function formatDuration(t: TFunction, durationMs: number): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (durationMs < HOUR_MS) return t('time.duration.minutes', { minutes });
  if (durationMs < DAY_MS) return t('time.duration.hours', { hours, minutes });
  return t('time.duration.days', { count: days, hours });
}
