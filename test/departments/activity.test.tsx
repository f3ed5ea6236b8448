import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import {
  buildIncident,
  getTimestampMinutesAgo,
  SAMPLE_DEPARTMENTS,
} from '../../dev/apiStandIn/sampleData';
import { advanceTime } from '../support/device';
import { pressButton } from '../support/launchApp';
import {
  getFavorites,
  listNames,
  openDepartments,
  searchDepartments,
  storeFavorites,
} from './departmentScreens';

const { baden, horn, gols, weiz } = SAMPLE_DEPARTMENTS;

const ROW_TEXT = 'GolsGols, Neusiedl am See district, Burgenland';
const FIRE = { stateCode: 'B', departments: [gols] };
const DRILL = { ...FIRE, isDrill: true };
const UNCERTAIN_DRILL = { ...DRILL, isDrillUncertain: true };

async function openFavorites(incidents, favorites = [gols]) {
  await storeFavorites(favorites);
  return openDepartments({ api: new ApiStandIn(incidents.map(buildIncident)) });
}

const getRow = () => screen.getByTestId('department-row');

test.each([
  ['Incident reported', [FIRE]],
  ['2 incidents reported', [FIRE, DRILL, FIRE]],
  ['Drill or test', [DRILL]],
  ['Possibly a drill', [DRILL, UNCERTAIN_DRILL]],
])('a favorite is tagged "%s"', async (expectedTag, incidents) => {
  await openFavorites(incidents);

  expect(getRow()).toHaveTextContent(ROW_TEXT + expectedTag);
});

test('a favorite without an active incident of its own has no status', async () => {
  await openFavorites([
    { ...FIRE, status: 'ended' },
    { ...FIRE, departments: [] },
  ]);

  expect(getRow()).toHaveTextContent(ROW_TEXT);
});

test('the tag stays visible during a search', async () => {
  await openFavorites([FIRE]);

  await searchDepartments('Horn');

  expect(screen.getByTestId('favorite-chip')).toHaveTextContent(/Incident reported/);
});

test('a new incident is tagged within a minute', async () => {
  const { api } = await openFavorites([]);
  api.addIncident(FIRE);

  await advanceTime(60_000);

  expect(getRow()).toHaveTextContent(/Incident reported/);
});

test('offline, an incident is only the last known one', async () => {
  const { api, relaunchApp } = await openFavorites([FIRE]);
  api.failure = 'networkError';

  await relaunchApp({ path: '/search' });

  expect(getRow()).toHaveTextContent(`${ROW_TEXT}Last known: Incident reported`);
});

test('an old snapshot is only the last known one while its request is running', async () => {
  const { api, relaunchApp } = await openFavorites([FIRE]);
  api.delayMs = 5000;
  jest.setSystemTime(Date.now() + 4 * 60_000);

  await relaunchApp({ path: '/search' });

  expect(getRow()).toHaveTextContent(/Last known: Incident reported/);
});

test.each([
  ['no data since 14:10', (api) => api.failSource('B', getTimestampMinutesAgo(20))],
  ['no current data', (api) => api.failSource('B', null)],
  ['no data source connected', (api) => api.disconnectSource('B')],
])('the state of a favorite is marked "%s"', async (expectedNote, changeSource) => {
  const { api } = await openFavorites([]);
  changeSource(api);

  await pressButton('Refresh');

  expect(screen.getByText(`Burgenland: ${expectedNote}`)).toBeOnTheScreen();
});

test('favorites with an incident come first, then those with a drill', async () => {
  await openFavorites([DRILL, { departments: [horn] }], [baden, gols, horn]);

  expect(listNames(getFavorites())).toEqual(['Horn', 'Gols', 'Baden-Stadt']);
});

test('other favorites are in German alphabetical order', async () => {
  await openFavorites([], [weiz, { ...weiz, id: 'st-oeblarn', name: 'Öblarn' }, horn]);

  expect(listNames(getFavorites())).toEqual(['Horn', 'Öblarn', 'Weiz']);
});
