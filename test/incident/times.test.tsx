import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { advanceTime } from '../support/device';
import { getField, openIncident } from './openIncident';

const ENDED = {
  status: 'ended',
  alarmAt: '2027-01-12T10:00:00.000Z',
  endedAt: '2027-01-12T11:15:00.000Z',
};

test('the alarm time is absolute and relative', async () => {
  await openIncident({ alarmAt: '2027-01-12T13:05:00.000Z' });

  expect(getField('Alarm time')).toHaveTextContent(/14:05.*12 January 2027.*25 minutes ago/);
});

test('the German alarm date is Austrian', async () => {
  await openIncident({}, { language: 'de' });

  expect(getField('Alarmzeit')).toHaveTextContent(/12\. Jänner 2027/);
});

test('a first-seen time is a note below the published date', async () => {
  await openIncident({ alarmTimePrecision: 'first_seen' });

  expect(getField('Alarm time')).toHaveTextContent(/12 January 2027first seen at 14:20/);
});

test('a date without a time never shows midnight', async () => {
  await openIncident({ alarmTimePrecision: 'date', alarmAt: '2027-01-11T23:00:00.000Z' });

  expect(getField('Alarm time')).toHaveTextContent(
    'Alarm time12 January 2027time of day not published by source',
  );
});

test('a published end gives an exact duration', async () => {
  await openIncident({ ...ENDED, endTimePrecision: 'exact' });

  expect(getField('Duration')).toHaveTextContent('Duration1 h 15 minended at 12:15');
});

test('an inferred end says so', async () => {
  await openIncident({ ...ENDED, endTimePrecision: 'last_seen' });

  expect(getField('Duration')).toHaveTextContent(
    /at least 1 h 15 min.*last reported as active at 12:15/,
  );
});

test('a lower bound below one minute is not shown as a duration', async () => {
  await openIncident({ ...ENDED, endedAt: ENDED.alarmAt, endTimePrecision: 'last_seen' });

  expect(getField('Duration')).toHaveTextContent(/not published by source/);
});

test('the duration of an active incident keeps counting', async () => {
  await openIncident();

  await advanceTime(65_000);

  expect(getField('Duration')).toHaveTextContent(/11 min/);
});

test('the duration stops at the last data of a source that is down', async () => {
  const api = new ApiStandIn();
  api.failSource('NO', '2027-01-12T13:24:00.000Z');

  await openIncident({}, { api });

  expect(screen.getByText('Source currently unreachable, last data 14:24')).toBeOnTheScreen();
  expect(getField('Duration')).toHaveTextContent('Duration4 minlast reported as active at 14:24');
});

test('the duration stops while the app is offline', async () => {
  const { api } = await openIncident();
  api.failure = 'networkError';

  await advanceTime(150_000);

  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(getField('Duration')).toHaveTextContent('Duration10 minlast reported as active at 14:30');
});
