import { screen } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { openIncident } from '../incident/openIncident';
import { launchApp, pressButton } from '../support/launchApp';

async function shareOpenIncident() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressButton('Share');
  return share.mock.calls[0][0].message;
}

test('acceptance check 11: share link', async () => {
  const { api } = await openIncident({ typeText: 'Kellerbrand' });
  const sharedUrl = new URL((await shareOpenIncident()).split('\n').at(-1));
  screen.unmount();
  await AsyncStorage.clear();

  await launchApp({ api, path: sharedUrl.pathname });

  expect(screen.getByRole('heading', { name: 'Kellerbrand' })).toBeOnTheScreen();
});

test('the shared text says that it is unofficial and links to the public origin', async () => {
  await openIncident({ id: 'abc123' });

  expect((await shareOpenIncident()).split('\n')).toEqual([
    'Zimmerbrand – Baden – 12 January 2027',
    'Unofficial overview by Einsatzblick',
    'https://einsatzblick.example/incident/abc123',
  ]);
});

test('a shared drill starts with its label', async () => {
  await openIncident({ isDrill: true });

  expect(await shareOpenIncident()).toMatch(/^Drill or test – Zimmerbrand/);
});

test('a failed share dialog shows the link', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await openIncident({ id: 'abc123' });

  await pressButton('Share');

  expect(screen.getByText(/could not be shared: https:.*\/incident\/abc123$/)).toBeOnTheScreen();
});
