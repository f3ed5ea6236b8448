import { screen } from '@testing-library/react-native';
import { getTimestampMinutesAgo } from '../../dev/apiStandIn/sampleData';
import { pressElement } from '../support/launchApp';
import { BADEN, NO_COORDINATES } from './support/fixtures';
import { openMap } from './support/openMap';
import { listDistrictFills, listRows, listRowTitles, NEUTRAL } from './support/queries';

test('the list starts with the newest alarm', async () => {
  await openMap([
    { typeText: 'Older', alarmAt: getTimestampMinutesAgo(30) },
    { typeText: 'Newer', alarmAt: getTimestampMinutesAgo(5) },
  ]);

  expect(listRowTitles()).toEqual(['Newer', 'Older']);
});

test('a row opens its incident', async () => {
  await openMap([{ typeText: 'Kellerbrand' }]);

  await pressElement(listRows()[0]);

  expect(screen.getByRole('heading', { name: 'Kellerbrand' })).toBeVisible();
});

describe.each([null, '999'])('an incident with the district id %s', (districtId) => {
  const unassigned = { ...NO_COORDINATES, districtId, typeText: 'Unlocated' };

  test('is listed last, under Unassigned', async () => {
    await openMap([unassigned, { typeText: 'Located', alarmAt: getTimestampMinutesAgo(30) }]);

    expect(screen.getByRole('heading', { name: 'Unassigned, 1 incident' })).toBeVisible();
    expect(listRowTitles()).toEqual(['Located', 'Unlocated']);
  });

  test('colors no district', async () => {
    await openMap([unassigned]);

    expect(new Set(listDistrictFills())).toEqual(new Set([NEUTRAL]));
  });
});

test.each([
  [899, 1000, 'bottom-sheet'],
  [900, 1000, 'side-panel'],
  [844, 390, 'side-panel'],
])('at %i by %i px the list is in the %s', async (width, height, testId) => {
  await openMap([BADEN], { window: { width, height } });

  expect(screen.getByTestId(testId)).toContainElement(listRows()[0]);
});
