import { DateTime } from 'luxon';

const VIENNA = { zone: 'Europe/Vienna' };

const LOCAL_DATE = /^(\d{1,2})\.(\d{1,2})\.(\d{4})(?: [\d:]+)?$/;
const LOCAL_DATE_TIME = /^(\d{1,2})\.(\d{1,2})\.(\d{4}) (\d{1,2}):(\d{2})(?::(\d{2}))?$/;

/** The Europe/Vienna date of `instant` as `YYYY-MM-DD`. */
export function getViennaDate(instant: Date): string {
  return formatViennaTime(instant, 'yyyy-MM-dd');
}

/** The first instant of the Europe/Vienna day `date` (`YYYY-MM-DD`). */
export function getViennaDayStart(date: string): Date {
  return DateTime.fromISO(date, VIENNA).toJSDate();
}

/** The first instant after the Europe/Vienna day `date`, which has 23, 24 or 25 hours. */
export function getViennaDayEnd(date: string): Date {
  return DateTime.fromISO(date, VIENNA).plus({ days: 1 }).toJSDate();
}

/** Formats `instant` in Europe/Vienna time with a luxon `format` string. */
export function formatViennaTime(instant: Date, format: string): string {
  return DateTime.fromJSDate(instant, VIENNA).toFormat(format, { locale: 'en-US' });
}

function parseLocalTime(text: string, pattern: RegExp): DateTime<true> | null {
  const match = pattern.exec(text);
  if (!match) return null;
  const [day, month, year, hour, minute, second] = match.slice(1).map((part) => Number(part ?? 0));
  const time = DateTime.fromObject({ year, month, day, hour, minute, second }, VIENNA);
  return time.isValid ? time : null;
}

/** Converts `DD.MM.YYYY` to `YYYY-MM-DD`, ignoring a time. Returns null if `text` is no valid date. */
export function parseViennaDate(text: string): string | null {
  return parseLocalTime(text, LOCAL_DATE)?.toISODate() ?? null;
}

/**
 * The instants that the Europe/Vienna time `DD.MM.YYYY HH:mm[:ss]` can denote, in ascending order:
 * two in the hour that repeats in October, none if `text` is invalid, otherwise one.
 */
export function parseViennaDateTime(text: string): Date[] {
  const times = parseLocalTime(text, LOCAL_DATE_TIME)?.getPossibleOffsets() ?? [];
  return times.map((time) => time.toJSDate()).sort((a, b) => a.getTime() - b.getTime());
}
