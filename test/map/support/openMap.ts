import { fireEvent, screen } from '@testing-library/react-native';
import { BUILD_CONFIG } from '@/constants/buildConfig';
import { ApiStandIn } from '../../../dev/apiStandIn/ApiStandIn';
import { advanceTime } from '../../support/device';
import { launchApp } from '../../support/launchApp';

export const MAP_SIZE = { width: 390, height: 692 };
export const MAP_KINDS = ['outline', 'google'];

const ANIMATION_DURATION_MS = 600;

export const finishAnimations = () => advanceTime(ANIMATION_DURATION_MS);

/** The test renderer has no layout, and a map mounts only once it has a size. */
export async function reportLayout(testId, layout = MAP_SIZE) {
  fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout },
  });
  await advanceTime();
}

export async function startGoogleMap() {
  await reportLayout('google-map');
  fireEvent(screen.getByTestId('google-map'), 'mapReady');
  await advanceTime();
}

/** Launches the app with `incidents`, given as overrides, and waits until its map is drawn. */
export async function openMap(
  incidents = [],
  { api = new ApiStandIn(), mapKind = 'outline', ...launchOptions } = {},
) {
  jest.replaceProperty(BUILD_CONFIG, 'hasGoogleMapsKey', mapKind === 'google');
  incidents.forEach((overrides) => api.addIncident(overrides));

  async function drawMap() {
    await reportLayout('map-frame');
    if (mapKind === 'google') await startGoogleMap();
    await finishAnimations();
  }

  const { relaunchApp } = await launchApp({ api, ...launchOptions });
  await drawMap();

  async function reopenMap() {
    await relaunchApp();
    await drawMap();
  }
  return { api, reopenMap };
}
