import { createI18n } from '@/locales/i18n';
import {
  formatDate,
  formatDuration,
  formatRelativeTime,
  formatTimestamp,
} from '@/utils/formatTime';
import { addDays, toViennaTime } from '@/utils/viennaTime';

const translateGerman = createI18n('de').t;
const translateEnglish = createI18n('en').t;

test.each([
  ['2027-01-12T23:30:00Z', '2027-01-13', '00:30'],
  ['2026-07-12T22:00:00Z', '2026-07-13', '00:00'],
  ['2026-03-29T00:59:00Z', '2026-03-29', '01:59'],
  ['2026-03-29T01:00:00Z', '2026-03-29', '03:00'],
  ['2026-10-25T00:30:00Z', '2026-10-25', '02:30'],
  ['2026-10-25T01:30:00Z', '2026-10-25', '02:30'],
])('%s is %s %s in Vienna', (instant, date, time) => {
  expect(toViennaTime(instant)).toEqual({ date, time });
});

test("the device's 12-hour setting does not change the time in Vienna", () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValueOnce([{ type: 'hour', value: '3' }]);

  expect(toViennaTime('2026-02-03T14:10:00Z')).toEqual({ date: '2026-02-03', time: '15:10' });
});

test('adding days crosses a month and the end of daylight saving time', () => {
  expect(addDays('2026-11-02', -9)).toBe('2026-10-24');
});

test('January is "Jänner" in German', () => {
  expect(formatDate(translateGerman, '2027-01-12', 'weekday')).toBe('Di., 12. Jänner');
});

test('a short German date does not break after the period of its day', () => {
  expect(formatDate(translateGerman, '2027-01-12', 'short')).toBe('12.\u00a0Jän.');
});

test("today's time carries no date", () => {
  expect(formatTimestamp(translateEnglish, '2027-01-12T17:05:00Z', '2027-01-12')).toBe('18:05');
});

test("another day's time carries its date", () => {
  expect(formatTimestamp(translateEnglish, '2027-01-11T17:05:00Z', '2027-01-12')).toBe(
    '11 Jan, 18:05',
  );
});

test.each([
  [-5, 'gerade eben'],
  [1, 'vor 1 Minute'],
  [59, 'vor 59 Minuten'],
  [60, 'vor 1 Stunde'],
  [2880, 'vor 2 Tagen'],
])('%i elapsed minutes read "%s"', (minuteCount, expectedText) => {
  expect(formatRelativeTime(translateGerman, new Date(0).toISOString(), minuteCount * 60_000)).toBe(
    expectedText,
  );
});

test.each([
  [59, '59\u00a0min'],
  [135, '2\u00a0h 15\u00a0min'],
  [1500, '1\u00a0day 1\u00a0h'],
])('a duration of %i minutes reads "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(translateEnglish, minuteCount * 60_000)).toBe(expectedText);
});
