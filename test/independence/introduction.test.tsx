import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { receiveLink } from '../support/device';
import { launchApp, pressButton, pressElement, PUBLIC_URL } from '../support/launchApp';

const INTRODUCTION =
  'Einsatzblick is independent and shows publicly reported incidents. Reports can be late or missing. In an emergency, call 122.';

function launchWithIncident(path = null) {
  const api = new ApiStandIn();
  api.addIncident({ id: 'abc123', typeText: 'Kellerbrand' });
  return launchApp({ api, path });
}

test.each([
  ['en', INTRODUCTION],
  ['de', /^Einsatzblick ist unabhängig .* Im Notfall wähle 122\.$/],
])('the first launch shows the introduction in %s', async (language, expectedText) => {
  await launchApp({ language });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('an incident opens without dismissing the introduction, and does not repeat it', async () => {
  await launchWithIncident();

  await pressElement(screen.getByText('Kellerbrand'));

  expect(screen.getByRole('heading', { name: 'Kellerbrand' })).toBeOnTheScreen();
  expect(screen.queryByText(INTRODUCTION)).not.toBeOnTheScreen();
});

test('a dismissed introduction stays dismissed after a restart, unlike the footer', async () => {
  const { relaunchApp } = await launchApp();
  await pressButton('Dismiss notice');

  await relaunchApp();

  expect(screen.queryByText(INTRODUCTION)).not.toBeOnTheScreen();
  expect(screen.getByText('Not an official alerting service')).toBeVisible();
});

test.each([
  '/incident/abc123',
  '/incident/expired',
  '/state/OO',
  '/department/no-baden-stadt',
  '/department/unknown',
  '/archive',
  '/search',
  '/settings',
  '/privacy',
  '/unknown-page',
])('arriving by a link to %s shows the introduction', async (path) => {
  await launchWithIncident(path);

  expect(screen.getByText(INTRODUCTION)).toBeVisible();
});

test.each(['/about', '/sources', '/imprint'])(
  'arriving by a link to %s shows one independence statement',
  async (path) => {
    await launchApp({ path });

    expect(screen.getAllByText(/^Einsatzblick is independent/)).toHaveLength(1);
  },
);

test('a link that arrives while the app is running shows the introduction', async () => {
  await launchWithIncident();

  await receiveLink(`${PUBLIC_URL}/incident/abc123`);

  expect(screen.getByRole('heading', { name: 'Kellerbrand' })).toBeOnTheScreen();
  expect(screen.getByText(INTRODUCTION)).toBeVisible();
});
