import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { buildIncident } from '../../dev/apiStandIn/sampleData';
import { receiveLink } from '../support/device';
import { launchApp, pressButton, PUBLIC_URL } from '../support/launchApp';

const MAP_FOOTER = 'Not an official alerting service';

const createApi = () => new ApiStandIn([buildIncident({ id: 'abc123', typeText: 'Kellerbrand' })]);

describe.each([
  ['/incident/abc123', 'Kellerbrand'],
  ['/department/b-gols', 'Gols'],
  ['/state/XY', 'Page not found'],
  ['/no/such/page', 'Page not found'],
])('the link %s', (path, heading) => {
  test('opens its screen from a cold start', async () => {
    await launchApp({ api: createApi(), path });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('opens its screen in the running app', async () => {
    await launchApp({ api: createApi() });

    await receiveLink(`${PUBLIC_URL}${path}`);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('leads back to the map', async () => {
    await launchApp({ api: createApi(), path });

    await pressButton('Back');

    expect(screen.getByText(MAP_FOOTER)).toBeOnTheScreen();
  });
});

test('a state link in the running app selects that state', async () => {
  await launchApp({ api: createApi(), path: '/incident/abc123' });

  await receiveLink(`${PUBLIC_URL}/state/st`);

  expect(screen.getByRole('tab', { name: /^Styria/, selected: true })).toBeOnTheScreen();
});

test('a link with broken percent-encoding leaves the app usable', async () => {
  await launchApp({ path: '/incident/%E0%A4%A' });

  await pressButton('Go to the map');

  expect(screen.getByText(MAP_FOOTER)).toBeOnTheScreen();
});
