import { addDays } from './viennaTime';

const RETAINED_DAY_COUNT = 30;

export function getEarliestHistoryDate(today: string): string {
  return addDays(today, 1 - RETAINED_DAY_COUNT);
}

/** True for a real `YYYY-MM-DD` date among the last 30 days. */
export function isHistoryDate(date: string | undefined, today: string): date is string {
  return Array.from({ length: RETAINED_DAY_COUNT }, (_, index) => addDays(today, -index)).some(
    (historyDate) => historyDate === date,
  );
}
