import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { advanceTime } from '../support/device';
import { launchApp, pressButton } from '../support/launchApp';
import { getField, openIncident } from './openIncident';

test('an unknown incident is no longer available', async () => {
  await launchApp({ path: '/incident/unknown' });

  expect(screen.getByText('Incident no longer available')).toBeOnTheScreen();
});

test.each(['networkError', 'serverError', 'captivePortal'])(
  '%s is not reported as a missing incident',
  async (failure) => {
    const api = new ApiStandIn();
    api.failure = failure;

    await openIncident({}, { api });

    expect(screen.getByText('No data loaded yet. Connect to the internet.')).toBeOnTheScreen();
  },
);

test("a 404 page that is not the API's is not reported as a missing incident", async () => {
  const fetchMock = async () => new Response('<html>Not found</html>', { status: 404 });

  await launchApp({ path: '/incident/unknown', services: { fetch: fetchMock } });

  expect(screen.getByText('No data loaded yet. Connect to the internet.')).toBeOnTheScreen();
});

test('a retry after a failure loads the incident', async () => {
  const api = new ApiStandIn();
  api.failure = 'networkError';
  await openIncident({}, { api });
  api.failure = null;

  await pressButton('Try again');

  expect(getField('Municipality')).toHaveTextContent(/Baden/);
});

test('a saved incident opens before its request finishes', async () => {
  const { api, incident, relaunchApp } = await openIncident();
  api.delayMs = 5000;

  await relaunchApp({ path: `/incident/${incident.id}` });

  expect(getField('Municipality')).toHaveTextContent(/Baden/);
});

test('an open incident shows its end after the next refresh', async () => {
  const { incident } = await openIncident();
  Object.assign(incident, { status: 'ended', fetchedAt: new Date().toISOString() });

  await advanceTime(60_000);

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});
