import { createI18n } from '@/locales/i18n';
import { formatHourTitle, groupIncidentsByHour } from '@/utils/hourGroups';
import { buildIncident } from '../../dev/apiStandIn/sampleData';

const { t } = createI18n('en');

function describeGroups(incidentOverrides) {
  return groupIncidentsByHour(incidentOverrides.map(buildIncident)).map((group) => [
    formatHourTitle(t, group.hourStartMs),
    group.data.length,
  ]);
}

test('incidents are grouped by their Vienna hour, latest first', () => {
  const alarmTimes = ['2027-01-11T23:05:00Z', '2027-01-12T13:00:00Z', '2027-01-12T13:59:00Z'];

  expect(describeGroups(alarmTimes.map((alarmAt) => ({ alarmAt })))).toEqual([
    ['14:00–14:59', 2],
    ['00:00–00:59', 1],
  ]);
});

test('the repeated hour of a 25-hour day forms two groups', () => {
  expect(
    describeGroups([{ alarmAt: '2026-10-25T01:30:00Z' }, { alarmAt: '2026-10-25T00:30:00Z' }]),
  ).toEqual([
    ['02:00–02:59 standard time', 1],
    ['02:00–02:59 summer time', 1],
  ]);
});

test('incidents with a date alone form the last group, apart from midnight', () => {
  const alarmAt = '2027-01-11T23:00:00Z';

  expect(describeGroups([{ alarmAt, alarmTimePrecision: 'date' }, { alarmAt }])).toEqual([
    ['00:00–00:59', 1],
    ['Without a time of day', 1],
  ]);
});
