import { describe, expect, test } from 'vitest';
import { parseSimulatedIncident } from '../../dev/simulator/parseSimulatedIncident.js';
import { listTimelineIncidents } from '../../dev/simulator/timeline.js';
import { getDistrictIds } from '../../src/geo/districts.js';
import { getTimeAtMinute } from '../support/clock.js';

function listActiveIncidents(stateCode, minute) {
  const now = getTimeAtMinute(minute);
  return listTimelineIncidents(stateCode, { from: now, to: now }).flatMap(
    (incident) => parseSimulatedIncident(incident).incidents,
  );
}

describe.each([0, 777, 100_003, 239_790])('at minute %i', (minute) => {
  const incidents = listActiveIncidents('NO', minute);

  test('Lower Austria has districts of all three colors', () => {
    const counts = getDistrictIds('NO').map(
      (id) => incidents.filter(({ districtId }) => districtId === id).length,
    );

    expect(counts).toEqual(expect.arrayContaining([0, 1]));
    expect(Math.max(...counts)).toBeGreaterThanOrEqual(3);
  });

  test('Lower Austria has several incidents at one point', () => {
    const points = incidents.filter(({ lat }) => lat).map(({ lat, lon }) => `${lat},${lon}`);

    expect(new Set(points).size).toBeLessThan(points.length);
  });

  test.each([
    ['a drill', { isDrill: true }],
    ['an unassigned incident', { districtId: null }],
    ['an incident with a district only', { locationPrecision: 'district' }],
    ['an incident without departments', { departments: [] }],
    [
      'an incident in a municipality starting with "Ba"',
      { municipality: expect.stringMatching(/^Ba/) },
    ],
  ])('Lower Austria has %s', (_description, expected) => {
    expect(incidents).toContainEqual(expect.objectContaining(expected));
  });

  test('Upper Austria has an uncertain drill', () => {
    expect(listActiveIncidents('OO', minute)).toContainEqual(
      expect.objectContaining({ isDrillUncertain: true }),
    );
  });
});

test('incidents start and end within half an hour', () => {
  const [earlierIds, laterIds] = [0, 30].map((minute) =>
    listActiveIncidents('NO', minute).map(({ sourceId }) => sourceId),
  );

  expect(laterIds).not.toEqual(expect.arrayContaining(earlierIds));
  expect(earlierIds).not.toEqual(expect.arrayContaining(laterIds));
});
