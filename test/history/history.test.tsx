import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { advanceTime } from '../support/device';
import { launchApp, pressButton, pressElement } from '../support/launchApp';

const YESTERDAY = { alarmAt: '2027-01-11T09:00:00.000Z', status: 'ended' };

let api;
beforeEach(() => {
  api = new ApiStandIn();
});

const openHistory = (query = '') => launchApp({ api, path: `/archive${query}` });
const listRowTitles = () =>
  screen.queryAllByTestId('incident-row').map((row) => row.props.accessibilityLabel.split(',')[0]);

async function searchHistory(query) {
  fireEvent.changeText(screen.getByLabelText('Place, district or type'), query);
  await advanceTime();
}

async function openDatePicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType('DateTimePicker').props;
  await pressButton(/^Choose day/);
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

test('acceptance check 10: history search', async () => {
  api.addIncident({ type: 'technical', typeText: 'Fahrzeugbergung' });
  api.addIncident({ type: 'fire', typeText: 'Zimmerbrand' });
  await openHistory();

  await searchHistory('technical');

  expect(listRowTitles()).toEqual(['Fahrzeugbergung']);
});

test('a search without a match does not claim that nothing happened', async () => {
  api.addIncident();
  await openHistory();

  await searchHistory('Zwettl');

  expect(
    screen.getByText('No reported incidents for this filter. This does not mean nothing happened.'),
  ).toBeOnTheScreen();
});

test('an hour group shows its count', async () => {
  api.addIncident();
  api.addIncident();

  await openHistory();

  expect(screen.getByRole('heading', { name: '14:00–14:59, 2 incidents' })).toBeOnTheScreen();
});

test('the day is counted by type', async () => {
  api.addIncident({ type: 'technical' });
  api.addIncident({ type: 'technical' });
  api.addIncident({ type: 'fire' });

  await openHistory();

  expect(screen.getByRole('img', { name: 'Technical, 2 incidents' })).toBeOnTheScreen();
});

test('the list names its source', async () => {
  api.addIncident();

  await openHistory();

  expect(screen.getByText(/^As reported by WASTL Niederösterreich\./)).toBeOnTheScreen();
});

test.each([
  ['OO', 'Linz'],
  ['ST', 'Graz'],
])('the history of %s says that its source omits %s', async (stateCode, city) => {
  await openHistory(`?state=${stateCode}`);

  expect(screen.getByText(`This source usually omits incidents in ${city}.`)).toBeOnTheScreen();
});

test('the previous day lists its own incidents', async () => {
  api.addIncident();
  api.addIncident({ ...YESTERDAY, typeText: 'Kaminbrand' });
  await openHistory();

  await pressButton('Previous day');

  expect(listRowTitles()).toEqual(['Kaminbrand']);
});

test('the native date picker selects a day', async () => {
  api.addIncident({ ...YESTERDAY, typeText: 'Kaminbrand' });
  await openHistory();
  const { onValueChange } = await openDatePicker();

  act(() => onValueChange({}, new Date(2027, 0, 11, 23, 30)));
  await advanceTime();

  expect(listRowTitles()).toEqual(['Kaminbrand']);
});

test('the native date picker offers the last 30 days', async () => {
  await openHistory();

  expect(await openDatePicker()).toMatchObject({
    minimumDate: new Date(2026, 11, 14, 12),
    maximumDate: new Date(2027, 0, 12, 12),
  });
});

test.each([
  ['Next day', '2027-01-12'],
  ['Previous day', '2026-12-14'],
])('"%s" is disabled on %s', async (name, date) => {
  await openHistory(`?date=${date}`);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each(['2026-12-13', '2027-01-13', '2026-12-32', 'yesterday'])(
  'a link to the date %s opens today',
  async (date) => {
    api.addIncident();

    await openHistory(`?date=${date}`);

    expect(listRowTitles()).toEqual(['Zimmerbrand']);
  },
);

test("one state's incidents never appear under another while that loads", async () => {
  api.addIncident();
  await openHistory();
  api.delayMs = 5000;

  await pressElement(screen.getByRole('tab', { name: 'Styria' }));

  expect(listRowTitles()).toEqual([]);
});

test('a state without a source says so', async () => {
  api.disconnectSource('V');

  await openHistory('?state=v');

  expect(screen.getByText(/^No data source is connected for Vorarlberg\./)).toBeOnTheScreen();
});

test('a state without a source links to the data sources', async () => {
  api.disconnectSource('V');
  await openHistory('?state=v');

  await pressButton('See the data sources');

  expect(screen.getByRole('heading', { name: 'Data sources' })).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  api.addIncident();
  api.failure = 'serverError';
  await openHistory();
  api.failure = null;

  await pressButton('Try again');

  expect(listRowTitles()).toEqual(['Zimmerbrand']);
});

test('a failed refresh keeps the day and marks it as saved data', async () => {
  api.addIncident();
  await openHistory();
  api.failure = 'networkError';

  await pressButton('Refresh');

  expect(listRowTitles()).toEqual(['Zimmerbrand']);
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
});

test('a row opens its detail from the loaded day', async () => {
  api.addIncident({ ...YESTERDAY, typeText: 'Kaminbrand' });
  await openHistory('?date=2027-01-11');
  api.delayMs = 5000;

  await pressButton(/^Kaminbrand/);

  expect(screen.getByRole('heading', { name: 'Kaminbrand' })).toBeOnTheScreen();
});
