import { createI18n } from '@/locales/i18n';
import { formatAlarmTime, formatIncidentLocation } from '@/utils/incidentLabels';
import { buildIncident } from '../../dev/apiStandIn/sampleData';

const { t } = createI18n('de');

test.each([
  [{ municipality: 'Teesdorf' }, 'Teesdorf'],
  [{ locationText: 'FR Wien' }, 'FR Wien, Bezirk Baden'],
  [{ locationText: 'FR Wien', districtId: null }, 'FR Wien'],
  [{ locationText: 'Bezirk BADEN' }, 'Bezirk Baden'],
  [{ lat: 48, lon: 16.2 }, 'Feuerwehr: Baden-Stadt'],
  [{}, 'Bezirk Baden'],
  [{ districtId: null }, null],
])('the location of %j reads %j', (overrides, expectedText) => {
  const incident = buildIncident({ municipality: null, lat: null, lon: null, ...overrides });

  expect(formatIncidentLocation(t, incident)).toBe(expectedText);
});

test.each([
  ['exact', '11.\u00a0Jän., 00:00'],
  ['first_seen', 'erstmals gesehen um 00:00 am 11.\u00a0Jän.'],
  ['date', '11.\u00a0Jän.'],
])("yesterday's alarm with precision %s reads %j", (alarmTimePrecision, expectedText) => {
  const incident = buildIncident({ alarmAt: '2027-01-10T23:00:00.000Z', alarmTimePrecision });

  expect(formatAlarmTime(t, incident, '2027-01-12')).toBe(expectedText);
});
