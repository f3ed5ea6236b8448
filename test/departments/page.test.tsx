import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { getTimestampMinutesAgo, SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { launchApp, pressButton, pressElement } from '../support/launchApp';
import {
  getFavorites,
  getSwitchState,
  listNames,
  openDepartment,
  setSwitch,
  storeFavorites,
} from './departmentScreens';

const { baden, horn, schwaz } = SAMPLE_DEPARTMENTS;

const NO_INCIDENTS = /^No incident was reported in the last 30 days/;
const LOAD_ERROR = 'No data loaded yet. Connect to the internet.';

let api;

beforeEach(() => {
  api = new ApiStandIn();
});

test.each([390, 1280])('at width %i, it shows name, state and incidents', async (width) => {
  api.addIncident();

  await openDepartment(baden, { api, window: { width } });

  expect(screen.getByRole('heading', { name: 'Baden-Stadt' })).toBeOnTheScreen();
  expect(screen.getByText('Baden, Baden district, Lower Austria')).toBeOnTheScreen();
  expect(screen.getByTestId('incident-row')).toHaveTextContent(/Zimmerbrand.*Active/);
});

test("only the department's incidents are listed, newest first", async () => {
  api.addIncident({ typeText: 'Ölspur', status: 'ended', alarmAt: getTimestampMinutesAgo(9000) });
  api.addIncident({ typeText: 'Kellerbrand' });
  api.addIncident({ typeText: 'Sturmschaden', departments: [horn] });

  await openDepartment(baden, { api });

  expect(listNames(screen.UNSAFE_root, 'incident-row')).toEqual(['Kellerbrand', 'Ölspur']);
});

test('a long list is counted in full but rendered in part', async () => {
  for (let index = 0; index < 300; index += 1) api.addIncident({ status: 'ended' });

  await openDepartment(baden, { api });

  expect(screen.getByText('300 incidents')).toBeOnTheScreen();
  expect(screen.getAllByTestId('incident-row').length).toBeLessThan(50);
});

test('a row opens Incident Detail', async () => {
  api.addIncident();
  await openDepartment(baden, { api });

  await pressElement(screen.getByTestId('incident-row'));

  expect(screen.getByRole('heading', { name: 'Zimmerbrand' })).toBeOnTheScreen();
});

test('the favorite switch adds the favorite', async () => {
  const { relaunchApp } = await openDepartment(baden);

  await setSwitch('Favorite', true);

  await relaunchApp({ path: '/search' });
  expect(listNames(getFavorites())).toEqual(['Baden-Stadt']);
});

test("pressing a switch's label toggles it", async () => {
  await storeFavorites([baden]);
  await openDepartment(baden);

  await pressElement(screen.getByText('Favorite'));

  expect(getSwitchState('Favorite').isOn).toBe(false);
});

test('the shared text names the department and links to its page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openDepartment(horn);

  await pressButton('Share');

  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Horn (Lower Austria): reported fire brigade incidents',
    'Unofficial overview by Einsatzblick',
    'https://einsatzblick.example/department/no-horn',
  ]);
});

test('opened by a link, it introduces the app as independent', async () => {
  await openDepartment(baden);

  expect(screen.getByText(/^Einsatzblick is independent/)).toBeOnTheScreen();
});

test('an empty list says that not every incident is published', async () => {
  await openDepartment(baden);

  expect(screen.getByText(NO_INCIDENTS)).toHaveTextContent(/Not every incident is published.$/);
});

test('a failing source shows the banner and makes active incidents last known', async () => {
  api.addIncident();
  api.failSource('NO', getTimestampMinutesAgo(5));

  await openDepartment(baden, { api });

  expect(screen.getByText('Source currently unreachable, last data 14:25')).toBeOnTheScreen();
  expect(screen.getByTestId('incident-row')).toHaveTextContent(/Last known active/);
});

test('a refresh removes the banner of a recovered source', async () => {
  api.failSource('NO', getTimestampMinutesAgo(5));
  await openDepartment(baden, { api });
  api.data.sourceStatuses = {};

  await pressButton('Refresh');

  expect(screen.queryByText(/^Source currently unreachable/)).toBeNull();
});

test.each([
  [/^No data source is connected for Tyrol/, () => api.disconnectSource('T')],
  [/^No current data/, () => api.failSource('T', null)],
])('a source without any data shows %s, not an empty month', async (expectedText, changeSource) => {
  changeSource();

  await openDepartment(schwaz, { api });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(NO_INCIDENTS)).toBeNull();
});

test('an unknown id is reported as not found', async () => {
  await openDepartment({ id: 'unknown' });

  expect(screen.getByText('Department not found')).toBeOnTheScreen();
});

test('a pending request shows the loading state', async () => {
  api.delayMs = 5000;

  await openDepartment(baden, { api });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a retry after a failure loads the page', async () => {
  api.failure = 'serverError';
  await openDepartment(baden, { api });
  api.failure = null;

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Baden-Stadt' })).toBeOnTheScreen();
});

test("offline, a favorite's page shows its name and switches above the error", async () => {
  await storeFavorites([baden]);
  api.failure = 'networkError';

  await openDepartment(baden, { api });

  expect(screen.getByRole('heading', { name: 'Baden-Stadt' })).toBeOnTheScreen();
  expect(getSwitchState('Favorite').isOn).toBe(true);
  expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
});

test('offline, saved active incidents are listed and marked as incomplete', async () => {
  const incident = api.addIncident();
  await launchApp({ api, path: `/incident/${incident.id}` });
  api.failure = 'networkError';

  await pressButton('Baden-Stadt');

  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getByTestId('incident-row')).toHaveTextContent(/Last known active/);
  expect(screen.getByText('Further incidents could not be loaded.')).toBeOnTheScreen();
});
