import { screen } from '@testing-library/react-native';
import { openIncident } from '../incident/openIncident';
import { HORN, NO_COORDINATES } from './support/fixtures';
import { reportLayout } from './support/openMap';
import { listGraphics } from './support/queries';

async function openMiniMap(overrides) {
  await openIncident(overrides);
  await reportLayout('mini-map', { width: 358, height: 200 });
}

const listHighlights = () =>
  listGraphics(/^(approximate-area|incident-symbol|highlighted-district)/).map(
    ({ props }) => props.testID,
  );

test('a municipality is drawn as an area that is not called the scene', async () => {
  await openMiniMap({ locationPrecision: 'municipality' });

  expect(listHighlights()).toEqual(['approximate-area']);
  expect(screen.getByText('Approximate area, not the scene')).toBeVisible();
});

test('an exact location is drawn as a point', async () => {
  await openMiniMap({ locationPrecision: 'exact' });

  expect(listHighlights()).toEqual(['incident-symbol']);
});

test('an incident with only a district is drawn as that district', async () => {
  await openMiniMap({ ...HORN, ...NO_COORDINATES });

  expect(listHighlights()).toEqual(['highlighted-district-311']);
});

test('coordinates of district precision are not drawn as a location', async () => {
  await openMiniMap({ ...HORN, locationPrecision: 'district' });

  expect(listHighlights()).toEqual(['highlighted-district-311']);
});

test('an incident without any location has no mini map', async () => {
  await openIncident({ ...NO_COORDINATES, districtId: null, locationPrecision: 'none' });

  expect(screen.queryByTestId('mini-map')).toBeNull();
});
