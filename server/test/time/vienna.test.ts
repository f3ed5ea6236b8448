import { expect, test } from 'vitest';
import {
  getViennaDate,
  getViennaDayEnd,
  getViennaDayStart,
  parseViennaDate,
  parseViennaDateTime,
} from '../../src/time/vienna.js';

test.each([
  ['2026-01-16T22:59:59Z', '2026-01-16'],
  ['2026-01-16T23:00:00Z', '2026-01-17'],
  ['2026-07-16T22:00:00Z', '2026-07-17'],
])('the Vienna date of %s is %s', (instant, expected) => {
  expect(getViennaDate(new Date(instant))).toBe(expected);
});

test('a day starts at Vienna midnight', () => {
  expect(getViennaDayStart('2026-07-17')).toEqual(new Date('2026-07-16T22:00:00Z'));
});

test.each([
  ['2026-03-29', 23],
  ['2026-06-01', 24],
  ['2026-10-25', 25],
])('%s has %i hours', (date, hourCount) => {
  expect(getViennaDayEnd(date) - getViennaDayStart(date)).toBe(hourCount * 3_600_000);
});

test.each([
  ['winter time', '03.02.2026 09:15', ['2026-02-03T08:15:00Z']],
  ['summer time', '03.08.2026 09:15:20', ['2026-08-03T07:15:20Z']],
  ['a time after midnight', '01.01.2026 00:10', ['2025-12-31T23:10:00Z']],
  ['the minute before the skipped hour', '29.03.2026 01:59', ['2026-03-29T00:59:00Z']],
  ['the skipped hour', '29.03.2026 02:30', ['2026-03-29T01:30:00Z']],
  ['the minute after the skipped hour', '29.03.2026 03:00', ['2026-03-29T01:00:00Z']],
  ['the repeated hour', '25.10.2026 02:10', ['2026-10-25T00:10:00Z', '2026-10-25T01:10:00Z']],
  ['an impossible date', '31.02.2026 09:15', []],
  ['a date without a time', '03.02.2026', []],
])('parseViennaDateTime handles %s', (_kind, text, expected) => {
  expect(parseViennaDateTime(text)).toEqual(expected.map((instant) => new Date(instant)));
});

test.each([
  ['03.02.2026', '2026-02-03'],
  ['3.2.2026', '2026-02-03'],
  ['03.02.2026 00:00:00', '2026-02-03'],
  ['30.02.2026', null],
  ['gestern', null],
])('parseViennaDate("%s") is %s', (text, expected) => {
  expect(parseViennaDate(text)).toBe(expected);
});
