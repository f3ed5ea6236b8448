import type { StoredIncident } from '../db/schema/incidents.js';
import type { PublishedAlarmTime } from '../sources/adapter.js';
import { getViennaDate, getViennaDayStart } from '../time/vienna.js';

/** After a longer gap between polls, the first sighting says too little about the alarm time. */
const MAX_FIRST_SEEN_GAP_MS = 5 * 60_000;

export interface PollTimes {
  fetchedAt: Date;
  /** The previous accepted poll of the source. */
  previousOkAt: Date | null;
}

type AlarmTime = Pick<StoredIncident, 'alarmAt' | 'alarmTimePrecision'>;

function estimateFromDate(date: string, { fetchedAt, previousOkAt }: PollTimes): AlarmTime {
  const appearedBetweenPolls =
    previousOkAt !== null &&
    fetchedAt.getTime() - previousOkAt.getTime() <= MAX_FIRST_SEEN_GAP_MS &&
    (getViennaDate(fetchedAt) === date || getViennaDate(previousOkAt) === date);
  return appearedBetweenPolls
    ? { alarmAt: fetchedAt, alarmTimePrecision: 'first_seen' }
    : { alarmAt: getViennaDayStart(date), alarmTimePrecision: 'date' };
}

/** A published time is taken from every poll. An estimate is made once and then retained. */
export function resolveAlarmTime(
  published: PublishedAlarmTime,
  stored: StoredIncident | undefined,
  poll: PollTimes,
): AlarmTime {
  if (published.kind === 'instant') {
    return { alarmAt: published.instant, alarmTimePrecision: 'exact' };
  }
  if (published.kind === 'ambiguous') {
    const { earlierInstant, laterInstant } = published;
    const firstSeenAt = stored?.firstSeenAt ?? poll.fetchedAt;
    const alarmAt = laterInstant <= firstSeenAt ? laterInstant : earlierInstant;
    return { alarmAt, alarmTimePrecision: 'exact' };
  }
  if (stored) return { alarmAt: stored.alarmAt, alarmTimePrecision: stored.alarmTimePrecision };
  return published.kind === 'date'
    ? estimateFromDate(published.date, poll)
    : { alarmAt: poll.fetchedAt, alarmTimePrecision: 'first_seen' };
}
