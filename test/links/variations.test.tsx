import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { receiveLink } from '../support/device';
import { launchApp, PUBLIC_URL } from '../support/launchApp';

/** What `createURL('/')` returns in a release build and in Expo Go. */
const APP_PREFIXES = ['einsatzblick:///', 'exp://192.0.2.1:8081/--/'];

test.each([
  `${PUBLIC_URL}/incident/abc/`,
  `${PUBLIC_URL}/incident/abc?utm_source=messenger`,
  `${PUBLIC_URL}/incident/abc#top`,
  'einsatzblick://incident/abc',
  'exp://192.0.2.1:8081/--/incident/abc',
])('%s opens the incident', async (url) => {
  const api = new ApiStandIn();
  api.addIncident({ id: 'abc', typeText: 'Kellerbrand' });
  await launchApp({ api, services: { linkPrefixes: [PUBLIC_URL, ...APP_PREFIXES] } });

  await receiveLink(url);

  expect(screen.getByRole('heading', { name: 'Kellerbrand' })).toBeVisible();
});

test.each(['/?stateCode=XX', '/state/NO?stateCode=XX', '/state/NO#top'])(
  '%s opens the map of Lower Austria',
  async (path) => {
    await launchApp({ path });

    expect(screen.getByText('Last updated 14:30')).toBeVisible();
  },
);
