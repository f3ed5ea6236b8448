import { STATE_CODES } from '@/constants/states';
import { createI18n } from '@/locales/i18n';
import { LIGHT_MAP_PALETTE } from '@/theme/mapColors';
import { fitCamera, toScreenPoint } from '@/utils/map/camera';
import { STATE_SHAPES } from '@/utils/map/geography';
import { createBounds, getDistance, intersectsBounds } from '@/utils/map/geometry';
import { layoutLabels } from '@/utils/map/labelLayout';
import { listMapLabels } from '@/utils/map/labelRequests';
import { listLineBreaks } from '@/utils/map/labelText';
import { createMapContent } from '@/utils/map/mapContent';
import { createMarkers, getClusterBounds } from '@/utils/map/markers';
import { AUSTRIA_BOUNDS } from '@/utils/map/projection';
import { buildIncident } from '../../dev/apiStandIn/sampleData';
import { BAD_VOESLAU, BADEN, NO_COORDINATES, spreadIncidents, ZWETTL } from './support/fixtures';
import { projectLocation } from './support/queries';

const VIEWPORT = {
  width: 390,
  height: 692,
  freeArea: { left: 8, top: 56, right: 382, bottom: 420 },
};
const MARKER_SIZE = { width: 25, height: 25 };
const { t } = createI18n('en');

function layoutAnnotations(stateCode, overrides, bounds = STATE_SHAPES[stateCode].bounds) {
  const incidents = overrides.map(buildIncident);
  const content = createMapContent({ stateCode, status: 'current', incidents });
  const camera = fitCamera(bounds, VIEWPORT);
  const markers = createMarkers(content, camera.resolution);
  const markerPoints = markers.map(({ point }) => toScreenPoint(point, camera, VIEWPORT));
  const markerBounds = markerPoints.map((point) => createBounds(point, MARKER_SIZE));
  const requests = listMapLabels(t, content, markers, camera.resolution, LIGHT_MAP_PALETTE);
  const labels = layoutLabels(requests, markerBounds, camera, VIEWPORT);
  const texts = labels.map(({ text }) => text.lines.join(' ').replaceAll('\u00a0', ' '));
  return { markers, markerPoints, markerBounds, labels, texts };
}

const listPairs = (items) =>
  items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));

describe.each(STATE_CODES)('in %s', (stateCode) => {
  describe.each([12, 170, 1700])('with %i incidents', (count) => {
    const { markers, markerPoints, markerBounds, labels } = layoutAnnotations(
      stateCode,
      spreadIncidents(count, stateCode),
    );

    test('every incident is in exactly one marker', () => {
      const incidents = markers.flatMap((marker) => marker.incidents);

      expect([incidents.length, new Set(incidents).size]).toEqual([count, count]);
    });

    test('no two markers overlap', () => {
      expect(listPairs(markerPoints).filter((pair) => getDistance(...pair) < 30)).toEqual([]);
    });

    test('no label collides with a marker or another label', () => {
      const labelBounds = labels.map(({ screenBounds }) => screenBounds);
      const pairs = [
        ...listPairs(labelBounds),
        ...labelBounds.flatMap((label) => markerBounds.map((marker) => [label, marker])),
      ];

      expect(labels.length).toBeGreaterThan(0);
      expect(pairs.filter((pair) => intersectsBounds(...pair))).toEqual([]);
    });
  });
});

test("a district's label has its name and count", () => {
  expect(layoutAnnotations('NO', [ZWETTL]).texts).toContain('Zwettl · 1');
});

describe('a district too small for its name', () => {
  test('has no count beside the marker that shows it', () => {
    expect(layoutAnnotations('NO', [BADEN], AUSTRIA_BOUNDS).texts).not.toContain('1');
  });

  test('has the count of its incidents without a marker', () => {
    const { texts } = layoutAnnotations('NO', [{ ...BADEN, ...NO_COORDINATES }], AUSTRIA_BOUNDS);

    expect(texts).toContain('1');
  });
});

test('an uncovered state is labeled as such', () => {
  expect(layoutAnnotations('ST', []).texts).toContain('CARINTHIA not covered');
});

test('towns appear only when zoomed in', () => {
  const bounds = createBounds(projectLocation(BADEN), { width: 500, height: 500 });

  expect(layoutAnnotations('NO', []).texts).not.toContain('Berndorf');
  expect(layoutAnnotations('NO', [], bounds).texts).toContain('Berndorf');
});

describe('a crowded district', () => {
  const incidents = [BADEN, BADEN, BAD_VOESLAU, BAD_VOESLAU, { ...BADEN, ...NO_COORDINATES }];

  test("has one cluster, whose number is the district's count", () => {
    const { markers } = layoutAnnotations('NO', incidents);

    expect(markers.map((marker) => [marker.district.name, marker.incidents.length])).toEqual([
      ['Baden', 5],
    ]);
  });

  test('splits into its located incidents when its cluster is opened', () => {
    const [cluster] = layoutAnnotations('NO', incidents).markers;

    const { markers } = layoutAnnotations('NO', incidents, getClusterBounds(cluster));

    expect(markers.flatMap((marker) => marker.incidents)).toHaveLength(4);
  });
});

test.each([
  ['Horn', [['Horn']]],
  ['St. Pölten-Land', [['St. Pölten-Land'], ['St. Pölten-', 'Land']]],
  ['Neusiedl am See', [['Neusiedl am See'], ['Neusiedl', 'am See']]],
])('the name %s can be set as %j', (name, expectedVariants) => {
  expect(listLineBreaks(name)).toEqual(expectedVariants);
});
