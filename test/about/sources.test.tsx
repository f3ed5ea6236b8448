import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { STATE_CODES, STATES } from '@/constants/states';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { advanceTime, changeAppState } from '../support/device';
import { launchApp, pressButton, pressElement } from '../support/launchApp';
import { launchOffline } from '../support/launchOffline';

const removeSoftHyphens = (text) => text.replaceAll('\u00ad', '');
const getSourceCard = (stateCode) => screen.getByTestId(`source-${stateCode}`);

test.each(STATE_CODES)('the source of %s is named and linked offline', async (stateCode) => {
  const { sourceName, sourceUrl } = STATES[stateCode];
  Linking.openURL.mockResolvedValue(true);
  await launchOffline('/sources');

  await pressElement(
    within(getSourceCard(stateCode)).getByText(sourceName, { normalizer: removeSoftHyphens }),
  );

  expect(Linking.openURL).toHaveBeenCalledWith(sourceUrl);
});

test.each([
  ['NO', /omits active incidents at times/],
  ['OO', /Linz is missing/],
  ['ST', /Graz is probably missing/],
  ['ST', /MissingTime of day/],
  ['T', /only if the operator of Einsatzblick has access/],
  ['V', /no public incident overview/],
  ['B', /type is derived from the code/],
])('the notes on %s say %s', async (stateCode, expectedText) => {
  await launchOffline('/sources');

  expect(getSourceCard(stateCode)).toHaveTextContent(expectedText);
});

test.each([
  /^Carinthia, Salzburg and Vienna are not yet covered/,
  /approximate area, not the scene/,
])('the general notes say %s', async (expectedText) => {
  await launchOffline('/sources');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a working source shows the time of its last data', async () => {
  await launchApp({ path: '/sources' });

  expect(getSourceCard('NO')).toHaveTextContent(/Reachable, last data 14:30/);
});

test.each([
  ['2027-01-12T12:05:00Z', /Source currently unreachable, last data 13:05/],
  ['2027-01-10T12:05:00Z', /Source currently unreachable, last data 10 Jan, 13:05/],
  [null, /Source currently unreachable, no data yet/],
])('a failed source with lastOkAt %s shows %s', async (lastOkAt, expectedText) => {
  const api = new ApiStandIn();
  api.failSource('ST', lastOkAt);

  await launchApp({ api, path: '/sources' });

  expect(getSourceCard('ST')).toHaveTextContent(expectedText);
});

test('a source that is not configured is shown as not connected', async () => {
  const api = new ApiStandIn();
  api.disconnectSource('T');

  await launchApp({ api, path: '/sources' });

  expect(getSourceCard('T')).toHaveTextContent(/No data source connected/);
});

test('a status becomes unknown when its refresh fails', async () => {
  const { api } = await launchApp({ path: '/sources' });
  api.failure = 'networkError';

  await advanceTime(60_000);

  expect(getSourceCard('NO')).toHaveTextContent(/Status unknown/);
});

test('a status from before an hour in the background is not shown as current', async () => {
  const { api } = await launchApp({ path: '/sources' });
  await changeAppState('background');
  jest.setSystemTime(Date.now() + 3_600_000);
  api.delayMs = 5000;

  await changeAppState('active');

  expect(getSourceCard('NO')).toHaveTextContent(/Checking status/);
});

test('the refresh button loads the status after a failure', async () => {
  const { api } = await launchOffline('/sources');
  api.failure = null;

  await pressButton('Refresh');

  expect(getSourceCard('NO')).toHaveTextContent(/Reachable/);
});
