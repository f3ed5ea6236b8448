import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SHEET_INDEX } from '@/components/map/sheet/useSheetHeights';
import { SPACING } from '@/theme';
import { pressButton, pressElement } from '../support/launchApp';
import { SHEET_LAYOUT } from '../support/mocks/bottomSheet';
import { dragSheet, pressAndroidBack, tapDistrict } from './support/actions';
import { BADEN, spreadIncidents } from './support/fixtures';
import { finishAnimations, openMap } from './support/openMap';
import { listMarkers, listRows } from './support/queries';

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

test('with large text, the expanded sheet takes the room of the status bar', async () => {
  await openMap([BADEN], { window: { fontScale: 2 } });

  await dragSheet('expanded');

  expect(screen.queryByText(/^Last updated/)).toBeNull();
  expect(screen.getByTestId('bottom-sheet')).toHaveProp('topInset', SPACING.xs);
});

if (Platform.OS === 'android') {
  test('the back button lowers the expanded sheet', async () => {
    await openMap([BADEN]);
    await dragSheet('expanded');

    await pressAndroidBack();

    expect(screen.getByTestId('sheet-handle')).toBeCollapsed();
  });
}

test('the draggable sheet takes over the list once it is in position', async () => {
  await openMap([BADEN]);

  expect(listRows()).toHaveLength(1);
  expect(screen.getByTestId('bottom-sheet')).toContainElement(listRows()[0]);
});

describe('while the draggable sheet is not in position', () => {
  let replacedProperty;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(SHEET_LAYOUT, 'isMeasured', false);
  });
  afterEach(() => replacedProperty.restore());

  test('the static sheet lists every incident', async () => {
    await openMap(spreadIncidents(12));

    expect(screen.getByTestId('static-sheet')).toContainElement(listRows()[0]);
    expect(screen.getByTestId('incident-list').props.data).toHaveLength(12);
  });

  test('the handle expands the static sheet', async () => {
    await openMap([BADEN]);

    await pressButton('1 incident reported');

    expect(screen.getByTestId('sheet-handle')).toBeExpanded();
  });

  test('the map is drawn', async () => {
    await openMap([BADEN]);

    expect(listMarkers()).toHaveLength(1);
  });
});
