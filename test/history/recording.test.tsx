import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { launchApp } from '../support/launchApp';

const NOT_RECORDED = 'Nothing was recorded for this day.';

let api;
beforeEach(() => {
  api = new ApiStandIn();
});

const openDay = (date) => launchApp({ api, path: `/archive?date=${date}` });

function addGap(start, end) {
  api.data.recordingGaps.push({
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(end).toISOString(),
  });
}

test('a day before recording began says so', async () => {
  api.data.recordedSince = '2027-01-12T08:00:00.000Z';

  await openDay('2027-01-11');

  expect(screen.getByText(NOT_RECORDED)).toBeOnTheScreen();
});

test('the day on which recording began names the time', async () => {
  api.data.recordedSince = '2027-01-12T08:00:00.000Z';

  await openDay('2027-01-12');

  expect(screen.getByText(/^Recording only began at 09:00\./)).toBeOnTheScreen();
});

test('a day within the current outage was not recorded', async () => {
  api.failSource('NO', '2027-01-10T08:00:00.000Z');

  await openDay('2027-01-11');

  expect(screen.getByText(NOT_RECORDED)).toBeOnTheScreen();
});

test('a day within a past outage was not recorded', async () => {
  addGap('2027-01-10T08:00Z', '2027-01-12T08:00Z');

  await openDay('2027-01-11');

  expect(screen.getByText(NOT_RECORDED)).toBeOnTheScreen();
});

test('a day on which an outage began counts as recorded', async () => {
  addGap('2027-01-11T08:00Z', '2027-01-12T08:00Z');

  await openDay('2027-01-11');

  expect(screen.getByText(/^No reported incidents for this filter\./)).toBeOnTheScreen();
});

test('a gap is named in Vienna time', async () => {
  addGap('2027-01-11T08:05Z', '2027-01-11T12:30Z');

  await openDay('2027-01-11');

  expect(
    screen.getByText(
      'Recording was interrupted from 09:05 to 13:30. Incidents from that time may be missing.',
    ),
  ).toBeOnTheScreen();
});

test('the start of a gap on another day carries its date', async () => {
  addGap('2027-01-10T21:00Z', '2027-01-11T02:00Z');

  await openDay('2027-01-11');

  expect(screen.getByText(/ from 22:00 on 10 Jan to 03:00\./)).toBeOnTheScreen();
});

test('several gaps share one note', async () => {
  addGap('2027-01-11T08:00Z', '2027-01-11T09:00Z');
  addGap('2027-01-11T15:00Z', '2027-01-11T15:20Z');

  await openDay('2027-01-11');

  expect(screen.getByText(/ from 09:00 to 10:00 and from 16:00 to 16:20\./)).toBeOnTheScreen();
});
