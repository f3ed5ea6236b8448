import { fireEvent, screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { advanceTime } from '../support/device';
import { pressButton, pressElement } from '../support/launchApp';
import {
  buildDepartments,
  getResults,
  listNames,
  openDepartments,
  searchDepartments,
} from './departmentScreens';

const listQueries = (api) =>
  api.requests.map(({ url }) => new URL(url).searchParams.get('q')).filter((q) => q !== null);

test.each(['B', ' B '])('"%s" asks for 2 characters and sends no request', async (text) => {
  const { api } = await openDepartments();

  await searchDepartments(text);

  expect(screen.getByText('Enter at least 2 characters.')).toBeOnTheScreen();
  expect(listQueries(api)).toEqual([]);
});

test('fast typing sends one request', async () => {
  const { api } = await openDepartments();

  for (const text of ['Ba', 'Bad', 'Bade']) {
    fireEvent.changeText(screen.getByLabelText('Name or municipality'), text);
    await advanceTime();
  }
  await advanceTime(1000);

  expect(listQueries(api)).toEqual(['Bade']);
});

test('the query is trimmed and otherwise reaches the server unchanged', async () => {
  const { api } = await openDepartments();

  await searchDepartments('  Groß & 100% #1+ ');

  expect(listQueries(api)).toEqual(['Groß & 100% #1+']);
});

test.each([
  ['Baden-Stadt', 'Baden, Baden district, Lower Austria'],
  ['Bad Ischl', 'Gmunden district, Upper Austria'],
  ['FF Schwaz', 'Tyrol'],
])('the row of %s shows the known parts of its location', async (name, expectedLocation) => {
  await openDepartments();

  await searchDepartments(name);

  expect(screen.getByTestId('department-row')).toHaveTextContent(name + expectedLocation);
});

test("results keep the server's order", async () => {
  await openDepartments();

  await searchDepartments('Ba');

  expect(listNames(getResults())).toEqual(['Baden-Stadt', 'Bad Vöslau', 'Bad Ischl']);
});

test.each([
  [50, 0],
  [51, 1],
])('%i matches show %i notes about further results', async (matchCount, noteCount) => {
  const { api } = await openDepartments();
  api.data.departments = buildDepartments(matchCount);

  await searchDepartments('Dorf');

  expect(screen.queryAllByText(/^These are the first 50 matches/)).toHaveLength(noteCount);
});

test('no match explains when a department becomes known', async () => {
  await openDepartments();

  await searchDepartments('Atlantis');

  expect(getResults()).toHaveTextContent(/No fire department found. A department appears here/);
});

test.each(['networkError', 'serverError', 'captivePortal'])(
  '%s shows an error instead of the previous matches',
  async (failure) => {
    const { api } = await openDepartments();
    await searchDepartments('Ba');
    api.failure = failure;

    await searchDepartments('Horn');

    expect(getResults()).toHaveTextContent(/No data loaded yet. Connect to the internet./);
    expect(listNames(getResults())).toEqual([]);
  },
);

test('a retry after a failure shows the matches', async () => {
  const { api } = await openDepartments();
  api.failure = 'networkError';
  await searchDepartments('Horn');
  api.failure = null;

  await pressButton('Try again');

  expect(listNames(getResults())).toEqual(['Horn']);
});

test('a pending search is not reported as having no match', async () => {
  const { api } = await openDepartments();
  await searchDepartments('Hornx');
  api.delayMs = 5000;

  await searchDepartments('Horn');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(getResults()).not.toHaveTextContent(/No fire department found/);
});

test('previous matches stay visible while the next search is pending', async () => {
  const { api } = await openDepartments();
  await searchDepartments('Ho');
  api.delayMs = 5000;

  await searchDepartments('Hor');

  expect(listNames(getResults())).toEqual(['Horn']);
});

test('a late response does not replace the matches of a newer query', async () => {
  const api = new ApiStandIn();
  api.delayMs = 3000;
  await openDepartments({ api });
  await searchDepartments('Ba');
  api.delayMs = 0;

  await searchDepartments('Horn');
  await advanceTime(3000);

  expect(listNames(getResults())).toEqual(['Horn']);
});

test("a result opens its page before the page's request finishes", async () => {
  const { api } = await openDepartments();
  await searchDepartments('Horn');
  api.delayMs = 5000;

  await pressElement(screen.getByTestId('department-row'));

  expect(screen.getByRole('heading', { name: 'Horn' })).toBeOnTheScreen();
});
