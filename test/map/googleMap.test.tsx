import { fireEvent, screen } from '@testing-library/react-native';
import { BUILD_CONFIG } from '@/constants/buildConfig';
import { STATE_SHAPES } from '@/utils/map/geography';
import { advanceTime } from '../support/device';
import { launchApp, openTab, pressButton, pressElement } from '../support/launchApp';
import { animateToRegion } from '../support/mocks/reactNativeMaps';
import { BAD_VOESLAU, BADEN, HORN } from './support/fixtures';
import { openMap, reportLayout, startGoogleMap } from './support/openMap';
import { listMarkers } from './support/queries';

const ZOOMED_REGION = { latitude: 48, longitude: 16.2, latitudeDelta: 0.2, longitudeDelta: 0.3 };

const getMapView = () => screen.getByTestId('google-map');

async function launchWithPendingGoogleMap(launchOptions) {
  jest.replaceProperty(BUILD_CONFIG, 'hasGoogleMapsKey', true);
  await launchApp(launchOptions);
  await reportLayout('map-frame');
}

async function moveGoogleMap(region) {
  fireEvent(getMapView(), 'regionChangeComplete', region, { isGesture: true });
  await advanceTime();
}

test('a build without a key mounts no Google map', async () => {
  await openMap([], { mapKind: 'outline' });

  expect(screen.queryByTestId('google-map')).toBeNull();
});

test('the outline map replaces a Google map that does not come up', async () => {
  await launchWithPendingGoogleMap();

  await advanceTime(6000);

  expect(screen.getByTestId('outline-map')).toBeVisible();
});

test('a Google map that came up stays', async () => {
  await openMap([], { mapKind: 'google' });

  await advanceTime(30_000);

  expect(getMapView()).toHaveProp('provider', 'google');
});

test('the timeout does not run while another screen covers the map', async () => {
  await launchWithPendingGoogleMap({ path: '/about' });
  await advanceTime(30_000);

  await pressButton('Back');

  expect(getMapView()).toBeVisible();
});

test('neither padding nor camera is set before the map is ready', async () => {
  await launchWithPendingGoogleMap();

  await reportLayout('google-map');

  expect(getMapView().props.mapPadding).toBeUndefined();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the padding lifts Google's logo above the sheet and the legend", async () => {
  await openMap([], { mapKind: 'google' });
  const [, sheetHeight] = screen.getByTestId('bottom-sheet').props.snapPoints;

  expect(getMapView().props.mapPadding.bottom).toBeGreaterThan(sheetHeight + 40);
});

test('a repeated ready event does not move the camera', async () => {
  await openMap([], { mapKind: 'google' });
  animateToRegion.mockClear();

  await startGoogleMap();

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a gesture is not answered with a camera move', async () => {
  await openMap([], { mapKind: 'google' });
  animateToRegion.mockClear();

  await moveGoogleMap(ZOOMED_REGION);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a move that a marker press caused offers the way back to the whole state', async () => {
  await openMap([], { mapKind: 'google' });

  fireEvent(getMapView(), 'markerPress');
  fireEvent(getMapView(), 'regionChangeComplete', ZOOMED_REGION, { isGesture: false });

  expect(screen.getByRole('button', { name: 'Show the whole state' })).toBeVisible();
});

test('a theme change mounts a new map at the same region', async () => {
  await openMap([], { mapKind: 'google' });
  await moveGoogleMap(ZOOMED_REGION);

  await openTab('Settings');
  await pressElement(screen.getByRole('radio', { name: 'Dark' }));
  await openTab('Map');

  expect(getMapView()).toHaveProp('userInterfaceStyle', 'dark');
  expect(getMapView().props.initialRegion).toMatchObject({
    latitude: expect.closeTo(48),
    longitudeDelta: expect.closeTo(0.3),
  });
});

test('markers are bundled images without child views or view tracking', async () => {
  await openMap([BADEN, BADEN, HORN], { mapKind: 'google' });
  const expectedMarker = { image: expect.anything(), tracksViewChanges: false, childCount: 0 };

  expect(
    listMarkers().map(({ props, children }) => ({ ...props, childCount: children.length })),
  ).toMatchObject([expectedMarker, expectedMarker]);
});

test('zooming in separates a cluster', async () => {
  await openMap([BADEN, BAD_VOESLAU], { mapKind: 'google' });

  await moveGoogleMap(ZOOMED_REGION);

  expect(screen.getAllByTestId('incident-marker')).toHaveLength(2);
});

test('the district around Graz is a tappable polygon with a hole', async () => {
  await openMap([], { mapKind: 'google', path: '/state/ST' });
  const { tappable, coordinates, holes } = screen.getByTestId('district-606').props;

  expect(tappable).toBe(true);
  expect(coordinates[0].latitude).toBeCloseTo(47.1, 0);
  expect(holes).toHaveLength(1);
});

test('each part of a shape is its own polygon', async () => {
  await openMap([], { mapKind: 'google' });

  expect(screen.getAllByTestId('state-T')).toHaveLength(STATE_SHAPES.T.polygons.length);
});
