import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { buildIncident } from '../../dev/apiStandIn/sampleData';
import { advanceTime } from '../support/device';
import { launchApp, pressButton } from '../support/launchApp';
import { dragMap, dragSheet, pinchMap } from './support/actions';
import { BADEN, HORN, spreadIncidents, ZWETTL } from './support/fixtures';
import { MAP_KINDS, openMap } from './support/openMap';
import { listGraphics, listMarkers, listRows } from './support/queries';

const listShapes = () => listGraphics(/^(district|state)-/);

/** Counts the elements that `action` renders again, which gives them a new props object. */
async function countRerenders(listElements, action) {
  const previousProps = new Set(listElements().map(({ props }) => props));
  expect(previousProps.size).toBeGreaterThan(0);
  await action();
  return listElements().filter(({ props }) => !previousProps.has(props)).length;
}

describe.each(MAP_KINDS)('on the %s map', (mapKind) => {
  test.each([
    ['a poll', () => advanceTime(60_000)],
    ['the refresh button', () => pressButton('Refresh')],
  ])('%s with unchanged incidents renders no row, marker or polygon', async (_trigger, refresh) => {
    await openMap([BADEN, BADEN, HORN], { mapKind });
    const listElements = () => [...listRows(), ...listMarkers(), ...listShapes()];

    expect(await countRerenders(listElements, refresh)).toBe(0);
  });

  test('a changed incident renders only its own row and marker', async () => {
    const { api } = await openMap([BADEN, HORN, ZWETTL], { mapKind });
    api.data.incidents[1].type = 'technical';
    const listElements = () => [...listRows(), ...listMarkers()];

    expect(await countRerenders(listElements, () => advanceTime(60_000))).toBe(2);
  });

  test('1,700 incidents need at most one marker per district', async () => {
    await openMap(spreadIncidents(1700), { mapKind });

    expect(listMarkers().length).toBeGreaterThan(0);
    expect(listMarkers().length).toBeLessThanOrEqual(24);
  });
});

test.each([
  ['collapsing the sheet', () => dragSheet('collapsed')],
  ['expanding the sheet', () => dragSheet('expanded')],
  ['dragging the map', () => dragMap(60, 40)],
  ['pinching the map', () => pinchMap(2)],
])('%s renders no row', async (_gesture, performGesture) => {
  await openMap([BADEN, HORN]);

  expect(await countRerenders(listRows, performGesture)).toBe(0);
});

test.each([12, 1700])('of %i incidents, the list starts with 8 rows', async (count) => {
  await openMap(spreadIncidents(count));

  expect(listRows()).toHaveLength(8);
});

test('the first row does not wait for the map', async () => {
  await launchApp({ api: new ApiStandIn([buildIncident()]) });

  expect(listRows()).toHaveLength(1);
  expect(listShapes()).toHaveLength(0);
});
