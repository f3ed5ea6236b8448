import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/device';
import { openTab, pressButton, pressElement } from '../support/launchApp';
import { selectState, tapMap } from './support/actions';
import { BADEN, HORN, LINZ, NO_COORDINATES, VIENNA } from './support/fixtures';
import { MAP_KINDS, openMap } from './support/openMap';
import {
  DARK_RED,
  getChip,
  getDistrictFill,
  getStateFill,
  LIGHT_RED,
  listMarkers,
  listRows,
  NEUTRAL,
} from './support/queries';

describe.each(MAP_KINDS)('on the %s map', (mapKind) => {
  test('acceptance check 1: empty install', async () => {
    await openMap([BADEN], { mapKind });

    expect(getChip('Lower Austria')).toBeSelected();
    expect(getDistrictFill(BADEN.districtId)).toBe(LIGHT_RED);
    expect(getDistrictFill(HORN.districtId)).toBe(NEUTRAL);
    expect(screen.getByText('Not an official alerting service')).toBeVisible();
    await openTab('Departments');
    expect(screen.getByText('Search for a fire department to follow it.')).toBeVisible();
  });

  test('acceptance check 2: district color', async () => {
    const badIschl = { stateCode: 'OO', districtId: '407', lat: 47.711, lon: 13.619 };
    await openMap([badIschl, badIschl, badIschl], { mapKind });

    await selectState('Upper Austria');

    expect(getDistrictFill('407')).toBe(DARK_RED);
  });

  test('a district with two incidents is still light red', async () => {
    await openMap([BADEN, BADEN], { mapKind });

    expect(getDistrictFill(BADEN.districtId)).toBe(LIGHT_RED);
  });

  test('an incident with only a district colors it and is listed, but has no marker', async () => {
    await openMap([{ ...HORN, ...NO_COORDINATES }], { mapKind });

    expect(getDistrictFill(HORN.districtId)).toBe(LIGHT_RED);
    expect(listRows()).toHaveLength(1);
    expect(listMarkers()).toHaveLength(0);
  });

  test('a marker opens its incident', async () => {
    await openMap([BADEN, { ...HORN, typeText: 'Kellerbrand' }], { mapKind });

    await pressElement(screen.getByLabelText('Kellerbrand, Horn'));

    expect(screen.getByRole('heading', { name: 'Kellerbrand' })).toBeVisible();
  });

  test('an ended incident leaves color, markers, count and list together', async () => {
    const { api } = await openMap([BADEN, HORN], { mapKind });
    api.data.incidents[1].status = 'ended';

    await advanceTime(60_000);

    expect(getDistrictFill(HORN.districtId)).toBe(NEUTRAL);
    expect(listMarkers()).toHaveLength(1);
    expect(getChip('Lower Austria')).toHaveAccessibleName('Lower Austria, 1 incident');
    expect(listRows()).toHaveLength(1);
  });

  test('no uncovered state has the fill for none reported', async () => {
    await openMap([], { mapKind });

    expect(['K', 'S', 'W'].map(getStateFill)).not.toContain(NEUTRAL);
  });
});

test('a tap on an uncovered state says that it is not covered', async () => {
  await openMap();

  await tapMap(VIENNA);

  expect(screen.getByText(/^Vienna is not covered yet/)).toBeVisible();
});

test('a tap on another covered state offers to show it', async () => {
  await openMap();

  await tapMap(LINZ);
  await pressButton('Show Upper Austria');

  expect(getChip('Upper Austria')).toBeSelected();
});

test('the legend explains the three fills', async () => {
  await openMap();

  expect(screen.getByLabelText(/^Legend/)).toHaveTextContent('None reported1–23+');
});

test('the credit calls the boundaries approximate and names their sources', async () => {
  await openMap();

  expect(screen.getByText('Approximate boundaries')).toBeVisible();
  expect(screen.getByText('© GeoNames, OpenStreetMap')).toBeVisible();
});

test('a drill has a marker that names it as one', async () => {
  await openMap([{ isDrill: true }]);

  expect(listMarkers()[0]).toHaveAccessibleName('Zimmerbrand, Baden, Drill or test');
});
