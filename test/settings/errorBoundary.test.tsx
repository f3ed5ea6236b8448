import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DARK_PALETTE } from '@/theme';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { launchApp, pressButton } from '../support/launchApp';
import storageVersion1 from './storageVersion1.json';

jest.mock('@/components/incident/IncidentBadge', () => ({
  IncidentBadge: ({ incident }) => {
    if (incident.typeCode === 'FAIL') throw new Error('Render failure for typeCode FAIL');
    return null;
  },
}));

beforeAll(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

async function launchWithRenderFailure(launchOptions = {}) {
  const api = new ApiStandIn();
  const incident = api.addIncident({ typeCode: 'FAIL', typeText: 'Kellerbrand' });
  return { incident, ...(await launchApp({ api, path: '/state/NO', ...launchOptions })) };
}

test.each([
  ['en', 'Something went wrong', 'In an emergency, call 122.'],
  ['de', 'Da ist etwas schiefgegangen', 'Im Notfall wähle 122.'],
])('a render failure shows the error screen in %s', async (language, title, emergencyHint) => {
  await launchWithRenderFailure({ language });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(emergencyHint)).toBeOnTheScreen();
});

test('the error screen has the stored theme', async () => {
  await AsyncStorage.multiSet(Object.entries(storageVersion1));

  await launchWithRenderFailure();

  expect(screen.getByText('Something went wrong')).toHaveStyle({ color: DARK_PALETTE.text });
});

test('a retry that fails again returns to the error screen', async () => {
  await launchWithRenderFailure();

  await pressButton('Try again');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a retry recovers from a saved snapshot that fails to render', async () => {
  const { incident, relaunchApp } = await launchWithRenderFailure();
  incident.typeCode = 'B2';
  await relaunchApp();

  await pressButton('Try again');

  expect(screen.getByText('Kellerbrand')).toBeOnTheScreen();
});

test('a linked screen that always fails has a way to the map', async () => {
  const api = new ApiStandIn();
  const { id } = api.addIncident({ typeCode: 'FAIL', status: 'ended' });
  await launchApp({ api, path: `/incident/${id}` });

  await pressButton('Go to the map');

  expect(screen.getByText('Not an official alerting service')).toBeOnTheScreen();
});
