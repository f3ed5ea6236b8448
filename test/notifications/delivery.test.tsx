import { act, screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { FakePushService } from '../../dev/push/FakePushService';
import { advanceTime, changeAppState } from '../support/device';
import { launchApp, pressButton, pressElement } from '../support/launchApp';
import { openPath, subscribeToGols } from './subscribe';

const FIRE_IN_GOLS = {
  stateCode: 'B',
  districtId: '107',
  municipality: 'Gols',
  lat: 47.897,
  lon: 16.911,
  typeText: 'Kellerbrand',
  departments: [SAMPLE_DEPARTMENTS.gols],
};

const listNotifications = () => screen.queryAllByTestId('fake-notification');
const getHeading = (name) => screen.getByRole('heading', { name });

async function publishIncident(api, overrides = {}) {
  api.addIncident({ ...FIRE_IN_GOLS, ...overrides });
  await advanceTime(60_000);
}

async function tapNotification(push, incidentId) {
  await act(async () => push.tapNotification(incidentId));
  await advanceTime();
}

async function launchByTap() {
  const api = new ApiStandIn();
  const push = new FakePushService();
  push.tapNotification(api.addIncident(FIRE_IN_GOLS).id);
  await launchApp({ api, push });
}

test('acceptance check 7: notification', async () => {
  const { api } = await subscribeToGols();

  await publishIncident(api);
  expect(listNotifications()).toHaveLength(1);
  expect(screen.getByText('Kellerbrand – Gols')).toBeOnTheScreen();

  await pressElement(listNotifications()[0]);
  expect(getHeading('Kellerbrand')).toBeOnTheScreen();
});

test('acceptance check 8: drill suppressed', async () => {
  const { api } = await subscribeToGols();

  await publishIncident(api, { isDrill: true });
  expect(listNotifications()).toHaveLength(0);

  await openPath('/state/B');
  expect(screen.getByText('Not an official alerting service')).toBeOnTheScreen();
  expect(screen.getByTestId('incident-row')).toHaveTextContent(/Kellerbrand.*Drill or test/);
});

test('an incident of another department sends no notification', async () => {
  const { api } = await subscribeToGols();

  await publishIncident(api, { departments: [{ id: 'b-rust', name: 'Rust' }] });

  expect(listNotifications()).toHaveLength(0);
});

test('after a restart, only new incidents are shown', async () => {
  const { api, relaunchApp } = await subscribeToGols();
  await publishIncident(api);

  await relaunchApp();
  await publishIncident(api, { typeText: 'Flurbrand' });

  expect(screen.getByTestId('fake-notification')).toHaveTextContent(/Flurbrand/);
});

test('a tap in the background opens the incident', async () => {
  const { api, push } = await launchApp();
  await changeAppState('background');

  await tapNotification(push, api.addIncident(FIRE_IN_GOLS).id);
  await changeAppState('active');

  expect(getHeading('Kellerbrand')).toBeOnTheScreen();
});

test('a tap that launches the app opens the incident', async () => {
  await launchByTap();

  expect(getHeading('Kellerbrand')).toBeOnTheScreen();
});

test('a tap that launches the app leaves a way back to the map', async () => {
  await launchByTap();

  await pressButton('Back');

  expect(screen.getByText('Not an official alerting service')).toBeOnTheScreen();
});

test('a tap opens its incident while another one is open', async () => {
  const api = new ApiStandIn();
  const { push } = await launchApp({ api, path: `/incident/${api.addIncident().id}` });

  await tapNotification(push, api.addIncident(FIRE_IN_GOLS).id);

  expect(getHeading('Kellerbrand')).toBeOnTheScreen();
});

test('a tap on a deleted incident says that it is no longer available', async () => {
  const { push } = await launchApp();

  await tapNotification(push, 'deleted');

  expect(getHeading('Incident no longer available')).toBeOnTheScreen();
});
