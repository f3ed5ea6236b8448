import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, receiveLink } from '../support/device';
import { pressButton, pressElement, PUBLIC_URL } from '../support/launchApp';
import { pressAndroidBack, tapDistrict, tapMap } from './support/actions';
import { BADEN, GRAZ, HORN, LINZ, VIENNA, ZWETTL } from './support/fixtures';
import { MAP_KINDS, openMap } from './support/openMap';
import {
  getDistrictFill,
  getListSummary,
  LIGHT_RED,
  listRows,
  listRowTitles,
  NEUTRAL,
} from './support/queries';

const INCIDENTS = [
  { ...BADEN, typeText: 'In Baden' },
  { ...HORN, typeText: 'In Horn' },
];

describe.each(MAP_KINDS)('on the %s map', (mapKind) => {
  test('tapping a district filters the list', async () => {
    await openMap(INCIDENTS, { mapKind });

    await tapDistrict(HORN);

    expect(listRowTitles()).toEqual(['In Horn']);
    expect(getListSummary()).toHaveTextContent(/Horn district/);
  });

  test('tapping the district again clears the filter', async () => {
    await openMap(INCIDENTS, { mapKind });
    await tapDistrict(HORN);

    await tapDistrict(HORN);

    expect(listRows()).toHaveLength(2);
  });

  test('a cluster lists every incident at its point', async () => {
    await openMap([...INCIDENTS, { ...BADEN, typeText: 'Also in Baden' }], { mapKind });

    await pressElement(screen.getByLabelText('Group of 2 incidents'));

    expect(listRowTitles()).toEqual(['In Baden', 'Also in Baden']);
  });
});

test('a button clears the filter', async () => {
  await openMap(INCIDENTS);
  await tapDistrict(HORN);

  await pressButton('Show all incidents');

  expect(listRows()).toHaveLength(2);
});

test('a tap beside the state clears the filter', async () => {
  await openMap(INCIDENTS);
  await tapDistrict(HORN);

  await tapMap(VIENNA);

  expect(listRows()).toHaveLength(2);
});

test('a link to another state clears the filter', async () => {
  await openMap([...INCIDENTS, { ...LINZ, typeText: 'In Linz' }]);
  await tapDistrict(HORN);

  await receiveLink(`${PUBLIC_URL}/state/OO`);

  expect(listRowTitles()).toEqual(['In Linz']);
});

if (Platform.OS === 'android') {
  test('the back button clears the filter', async () => {
    await openMap(INCIDENTS);
    await tapDistrict(HORN);

    await pressAndroidBack();

    expect(listRows()).toHaveLength(2);
  });
}

test('a screen reader can select a district by its name and count', async () => {
  await openMap(INCIDENTS);

  await pressButton('Horn district, 1 incident reported');

  expect(listRowTitles()).toEqual(['In Horn']);
});

test('a filtered list takes in a new incident of its district', async () => {
  const { api } = await openMap(INCIDENTS);
  await tapDistrict(HORN);
  api.addIncident({ ...HORN, typeText: 'New in Horn' });

  await advanceTime(60_000);

  expect(listRowTitles()).toEqual(['New in Horn', 'In Horn']);
});

test("the filter ends when all of a cluster's incidents have ended", async () => {
  const { api } = await openMap([...INCIDENTS, BADEN]);
  await pressButton('Group of 2 incidents');
  api.data.incidents = api.data.incidents.filter(
    ({ districtId }) => districtId === HORN.districtId,
  );

  await advanceTime(60_000);

  expect(listRowTitles()).toEqual(['In Horn']);
});

test('a district without incidents gives no all-clear', async () => {
  await openMap(INCIDENTS);

  await tapDistrict(ZWETTL);

  expect(screen.getByText(/This does not mean nothing is happening/)).toBeVisible();
});

describe.each([LINZ, GRAZ])('$municipality, which its source leaves out,', (city) => {
  const path = `/state/${city.stateCode}`;
  const explanation = `This source usually omits incidents in ${city.municipality}.`;

  test.each(MAP_KINDS)('lacks the fill for none reported on the %s map', async (mapKind) => {
    await openMap([], { path, mapKind });

    expect(getDistrictFill(city.districtId)).not.toBe(NEUTRAL);
  });

  test('says why its incidents are unknown when tapped', async () => {
    await openMap([], { path });

    await tapDistrict(city);

    expect(getListSummary()).toHaveTextContent(/^Incidents unknown/);
    expect(screen.getByText(explanation)).toBeVisible();
  });

  test('shows a reported incident, with the same explanation', async () => {
    await openMap([city], { path });

    await tapDistrict(city);

    expect(getDistrictFill(city.districtId)).toBe(LIGHT_RED);
    expect(screen.getByText(explanation)).toBeVisible();
  });
});
