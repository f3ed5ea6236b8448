import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, changeAppState, reconnectNetwork } from '../support/device';
import { pressButton } from '../support/launchApp';
import { animateToRegion } from '../support/mocks/reactNativeMaps';
import { doubleTapMap } from './support/actions';
import { BADEN, HORN, ZWETTL } from './support/fixtures';
import { finishAnimations, openMap } from './support/openMap';
import { getOutlineCamera, listRows } from './support/queries';

async function returnToForeground() {
  await changeAppState('background');
  await changeAppState('active');
}

async function pullList() {
  fireEvent(screen.getByTestId('incident-list'), 'refresh');
  await advanceTime();
}

test.each([
  ['after 60 s', () => advanceTime(60_000)],
  ['on return to the foreground', returnToForeground],
  ['on reconnecting', reconnectNetwork],
  ['on a pull', pullList],
  ['with the refresh button', () => pressButton('Refresh')],
])('a new incident appears %s', async (_trigger, triggerRefresh) => {
  const { api } = await openMap();
  api.addIncident(BADEN);

  await triggerRefresh();

  expect(listRows()).toHaveLength(1);
});

test('nothing is requested in the background', async () => {
  const { api } = await openMap();
  await changeAppState('background');
  const requestCount = api.requests.length;

  await advanceTime(300_000);

  expect(api.requests).toHaveLength(requestCount);
});

test('the banner follows each refresh', async () => {
  await openMap();

  await advanceTime(60_000);

  expect(screen.getByText('Last updated 14:31')).toBeVisible();
});

test("a refresh keeps the outline map's camera", async () => {
  const { api } = await openMap([BADEN]);
  await doubleTapMap(HORN);
  const camera = getOutlineCamera();
  api.addIncident(ZWETTL);

  await pressButton('Refresh');
  await finishAnimations();

  expect(getOutlineCamera()).toEqual(camera);
});

test("a refresh keeps the Google map's camera", async () => {
  const { api } = await openMap([BADEN], { mapKind: 'google' });
  animateToRegion.mockClear();
  api.addIncident(ZWETTL);

  await pressButton('Refresh');

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a refresh keeps the scroll view mounted and anchored to its visible rows', async () => {
  const { api } = await openMap([BADEN]);
  const scrollView = screen.getByTestId('incident-list');
  api.addIncident(ZWETTL);

  await pressButton('Refresh');

  expect(scrollView).toBeOnTheScreen();
  expect(scrollView).toHaveProp('maintainVisibleContentPosition');
});
