import { fireEvent, screen } from '@testing-library/react-native';
import { SHEET_INDEX } from '@/hooks/useSheetHeights';
import { getTimestampMinutesAgo } from '../../dev/apiStandIn/sampleData';
import { pressButton, pressElement } from '../support/launchApp';
import { dragSheet, tapDistrict } from './support/actions';
import { BADEN, NO_COORDINATES } from './support/fixtures';
import { finishAnimations, openMap } from './support/openMap';
import {
  listDistrictFills,
  listMarkers,
  listRows,
  listRowTitles,
  NEUTRAL,
} from './support/queries';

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

test('the handle expands the sheet without a drag', async () => {
  await openMap([BADEN]);

  await pressButton('1 incident reported');

  expect(screen.getByTestId('sheet-handle')).toBeExpanded();
});

test('the handle lowers the expanded sheet', async () => {
  await openMap([BADEN]);
  await dragSheet('expanded');

  await pressElement(screen.getByTestId('sheet-handle'));

  expect(screen.getByTestId('sheet-handle')).toBeCollapsed();
});

test('keyboard focus in the list expands the sheet', async () => {
  await openMap([BADEN]);

  fireEvent(screen.getByTestId('incident-list'), 'focus');
  await finishAnimations();

  expect(screen.getByTestId('sheet-handle')).toBeExpanded();
});

test('the expanded sheet hides the map from screen readers', async () => {
  await openMap([BADEN]);

  await dragSheet('expanded');

  expect(listMarkers()).toHaveLength(0);
});

test('tapping a district raises the collapsed sheet', async () => {
  await openMap([BADEN]);
  await dragSheet('collapsed');

  await tapDistrict(BADEN);

  expect(screen.getByTestId('bottom-sheet').props.animatedIndex.get()).toBe(SHEET_INDEX.resting);
});

test.each([
  [899, 1000, 'bottom-sheet'],
  [900, 1000, 'side-panel'],
  [844, 390, 'side-panel'],
])('at %i by %i px the list is in the %s', async (width, height, testId) => {
  await openMap([BADEN], { window: { width, height } });

  expect(screen.getByTestId(testId)).toContainElement(listRows()[0]);
});
