export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface ViennaTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const viennaFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Vienna',
  hour: '2-digit',
  minute: '2-digit',
});

// Intl calls are slow on Hermes, and the offset only changes on a full hour.
const offsetMsByUtcHour = new Map<number, number>();

function getViennaOffsetMs(epochMs: number): number {
  const utcHour = Math.floor(epochMs / HOUR_MS);
  let offsetMs = offsetMsByUtcHour.get(utcHour);
  if (offsetMs === undefined) {
    const hourPart = viennaFormat.formatToParts(epochMs).find(({ type }) => type === 'hour');
    // Modulo 12, because iOS can apply the device's 12-hour setting to a 24-hour format.
    offsetMs = ((Number(hourPart?.value) - (utcHour % 12) + 12) % 12) * HOUR_MS;
    offsetMsByUtcHour.set(utcHour, offsetMs);
  }
  return offsetMs;
}

/** Converts an ISO timestamp or epoch milliseconds, whatever the device's time zone. */
export function toViennaTime(instant: string | number): ViennaTime {
  const epochMs = new Date(instant).getTime();
  const localTimestamp = new Date(epochMs + getViennaOffsetMs(epochMs)).toISOString();
  return { date: localTimestamp.slice(0, 10), time: localTimestamp.slice(11, 16) };
}

/** Calendar arithmetic on a `YYYY-MM-DD` date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
