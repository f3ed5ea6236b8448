import { screen, within } from '@testing-library/react-native';
import {
  DARK_MAP_PALETTE,
  getDistrictColors,
  getGoogleDistrictColors,
  LIGHT_MAP_PALETTE,
} from '@/theme/mapColors';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { getTimestampMinutesAgo } from '../../dev/apiStandIn/sampleData';
import { advanceTime, changeAppState } from '../support/device';
import { BADEN } from './support/fixtures';
import { openMap } from './support/openMap';
import {
  getChip,
  getListSummary,
  listDistrictFills,
  listGraphics,
  listRows,
  NEUTRAL,
} from './support/queries';

/** Each opens Lower Austria, which has no known incident, in one feed status. */
const SCENARIOS = {
  async loading(api) {
    api.delayMs = 9000;
    await openMap([], { api });
  },
  async unavailable(api) {
    api.failure = 'networkError';
    await openMap([], { api });
  },
  async offline(api) {
    await openMap([], { api });
    api.failure = 'networkError';
    await advanceTime(60_000);
  },
  async outdated(api) {
    await openMap([], { api });
    await changeAppState('background');
    await advanceTime(190_000);
  },
  async sourceDown(api) {
    api.failSource('NO', getTimestampMinutesAgo(20));
    await openMap([], { api });
  },
  async notConnected(api) {
    api.disconnectSource('NO');
    await openMap([], { api });
  },
};

describe.each([
  ['loading', 'loading', 'Loading …'],
  ['unavailable', 'no connection', 'No data loaded yet. Connect to the internet.'],
  ['offline', 'offline', 'Offline – showing saved data'],
  ['outdated', 'updating', 'Saved data – updating'],
  ['sourceDown', 'source unreachable', 'Source currently unreachable, last data 14:10'],
  ['notConnected', 'not connected', /^No data source is connected for Lower Austria\./],
])('in the status %s', (status, chipText, explanation) => {
  beforeEach(() => SCENARIOS[status](new ApiStandIn()));

  test('the map shows no current data instead of none reported', () => {
    expect(listDistrictFills()).toHaveLength(24);
    expect(listDistrictFills()).not.toContain(NEUTRAL);
    expect(screen.getByLabelText(/^Legend/)).toHaveTextContent('No current data');
  });

  test('the chip gives the reason instead of a count', () => {
    expect(getChip('Lower Austria')).toHaveAccessibleName(`Lower Austria, ${chipText}`);
    expect(getChip('Lower Austria')).toHaveTextContent('Lower Austria');
  });

  test('the screen explains it instead of saying that no incidents are reported', () => {
    expect(screen.getByText(explanation)).toBeVisible();
    expect(screen.queryByText(/No incidents reported/)).toBeNull();
  });
});

describe.each([
  ['light', LIGHT_MAP_PALETTE],
  ['dark', DARK_MAP_PALETTE],
])('in the %s theme', (_theme, palette) => {
  test.each([
    ['outline', getDistrictColors],
    ['Google', getGoogleDistrictColors],
  ])('every status looks different on the %s map', (_mapKind, getColors) => {
    const appearances = [
      getColors(palette, 'none', 'current'),
      ...['loading', 'offline', 'outdated', 'sourceDown', 'notConnected'].map((status) =>
        getColors(palette, 'unknown', status),
      ),
    ];

    expect(new Set(appearances.map((colors) => JSON.stringify(colors))).size).toBe(6);
  });
});

test('a current source without incidents shows 0 and gives no all-clear', async () => {
  await openMap();

  expect(within(getChip('Lower Austria')).getByText('0')).toBeVisible();
  expect(
    screen.getByText('No incidents reported right now. This does not mean nothing is happening.'),
  ).toBeVisible();
});

test('incidents of a source that is down stay visible as last known', async () => {
  const api = new ApiStandIn();
  api.failSource('NO', getTimestampMinutesAgo(20));

  await openMap([BADEN], { api });

  expect(getListSummary()).toHaveTextContent(/^1 incident last known/);
  expect(listRows()[0]).toHaveTextContent(/Last known active/);
  expect(listGraphics('hatching-NO')).toHaveLength(1);
});

test.each([
  [null, 'Source currently unreachable, no data yet'],
  ['2027-01-11T22:15:00Z', 'Source currently unreachable, last data 11 Jan, 23:15'],
])('a source whose last success is %s reads "%s"', async (lastOkAt, expectedText) => {
  const api = new ApiStandIn();
  api.failSource('NO', lastOkAt);

  await openMap([], { api });

  expect(screen.getByText(expectedText)).toBeVisible();
});
