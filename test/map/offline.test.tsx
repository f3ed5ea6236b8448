import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { advanceTime, reconnectNetwork } from '../support/device';
import { pressButton } from '../support/launchApp';
import { selectState } from './support/actions';
import { BADEN, GRAZ, HORN, LINZ } from './support/fixtures';
import { openMap } from './support/openMap';
import {
  getDistrictFill,
  getListSummary,
  LIGHT_RED,
  listMarkers,
  listRows,
  listRowTitles,
  NEUTRAL,
} from './support/queries';

const OFFLINE_MARKER = 'Offline – showing saved data';

test('acceptance check 4: offline', async () => {
  const { api, reopenMap } = await openMap([{ typeText: 'Kellerbrand' }]);
  api.failure = 'networkError';
  jest.setSystemTime(new Date('2027-01-12T16:00:00+01:00'));

  await reopenMap();

  expect(listRowTitles()).toEqual(['Kellerbrand']);
  expect(listMarkers()).toHaveLength(1);
  expect(screen.getByText(OFFLINE_MARKER)).toBeVisible();
  expect(screen.getByText('Last updated 14:30')).toBeVisible();
});

test('a cold start draws the snapshot before any response', async () => {
  const { api, reopenMap } = await openMap([BADEN]);
  api.delayMs = 9000;

  await reopenMap();

  expect(listRows()).toHaveLength(1);
  expect(getDistrictFill(BADEN.districtId)).toBe(LIGHT_RED);
});

test.each(['networkError', 'serverError', 'captivePortal'])(
  'after a %s the snapshot stays, with the offline marker',
  async (failure) => {
    const { api } = await openMap([BADEN]);
    api.failure = failure;

    await advanceTime(60_000);

    expect(listRows()).toHaveLength(1);
    expect(screen.getByText(OFFLINE_MARKER)).toBeVisible();
  },
);

test('a request times out after 10 s', async () => {
  const { api } = await openMap([BADEN]);
  api.delayMs = 30_000;
  await pressButton('Refresh');

  await advanceTime(9500);
  expect(screen.queryByText(OFFLINE_MARKER)).toBeNull();

  await advanceTime(500);
  expect(screen.getByText(OFFLINE_MARKER)).toBeVisible();
});

test('a snapshot over three minutes old does not look current during the first request', async () => {
  const { api, reopenMap } = await openMap([BADEN]);
  api.delayMs = 9000;
  jest.setSystemTime(new Date('2027-01-12T14:33:05+01:00'));

  await reopenMap();

  expect(screen.getByText('Saved data – updating')).toBeVisible();
  expect(getListSummary()).toHaveTextContent(/^1 incident last known/);
  expect(getDistrictFill(HORN.districtId)).not.toBe(NEUTRAL);
});

test("a state without a snapshot does not show another state's", async () => {
  const { api } = await openMap([BADEN]);
  api.failure = 'networkError';

  await selectState('Styria');

  expect(screen.getByText('No data loaded yet. Connect to the internet.')).toBeVisible();
  expect(listRows()).toHaveLength(0);
});

test('a slow answer for one state never appears under another', async () => {
  const { api } = await openMap([
    { ...LINZ, typeText: 'In Linz' },
    { ...GRAZ, typeText: 'In Graz' },
  ]);
  api.delayMs = 5000;
  await selectState('Upper Austria');
  api.delayMs = 0;
  await selectState('Styria');

  await advanceTime(5000);

  expect(listRowTitles()).toEqual(['In Graz']);
});

test('a retry loads the incidents', async () => {
  const api = new ApiStandIn();
  api.failure = 'networkError';
  await openMap([BADEN], { api });
  api.failure = null;

  await pressButton('Try again');

  expect(listRows()).toHaveLength(1);
});

test('reconnecting removes the offline marker', async () => {
  const { api } = await openMap([BADEN]);
  api.failure = 'networkError';
  await pressButton('Refresh');
  api.failure = null;

  await reconnectNetwork();

  expect(screen.queryByText(OFFLINE_MARKER)).toBeNull();
});

describe('a snapshot that did not fit into device storage', () => {
  beforeEach(async () => {
    const oversized = { ...HORN, locationText: 'x'.repeat(800_000) };
    const { api, reopenMap } = await openMap([BADEN, oversized]);
    api.delayMs = 9000;
    await reopenMap();
  });

  test('says how many incidents are missing', () => {
    expect(screen.getByText('1 older incident was not saved and is missing here.')).toBeVisible();
  });

  test('does not show their district as none reported', () => {
    expect(getDistrictFill(HORN.districtId)).not.toBe(NEUTRAL);
  });
});
