import { afterEach, beforeEach, vi } from 'vitest';

export const START_TIME = new Date('2026-05-12T12:00:00.000Z');
export const MINUTES_PER_DAY = 24 * 60;

export function getTimeAtMinute(minute) {
  return new Date(START_TIME.getTime() + minute * 60_000);
}

export function setClockToMinute(minute) {
  vi.setSystemTime(getTimeAtMinute(minute));
}

/** Freezes `Date` at `START_TIME` before each test. Timers remain real. */
export function setUpFrozenClock() {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: START_TIME }));
  afterEach(() => void vi.useRealTimers());
}
