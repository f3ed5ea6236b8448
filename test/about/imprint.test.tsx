import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { launchApp, pressButton, pressElement } from '../support/launchApp';
import { launchOffline } from '../support/launchOffline';

const IMPRINT = {
  name: 'Beispiel Medien GmbH',
  address: 'Musterstraße 1, 1010 Wien',
  email: 'kontakt@example.org',
  registerData: 'FN 000000a',
};
const MISSING_IMPRINT_TEXT = 'The operator of this server has not provided an imprint.';

function launchWithImprint(path, imprint = IMPRINT) {
  const api = new ApiStandIn();
  api.data.config.imprint = imprint;
  return launchApp({ api, path });
}

test.each(['/imprint', '/privacy'])('%s shows every configured value', async (path) => {
  await launchWithImprint(path);

  for (const value of Object.values(IMPRINT)) expect(screen.getByText(value)).toBeOnTheScreen();
});

test('register data is omitted when the operator has none', async () => {
  await launchWithImprint('/imprint', { ...IMPRINT, registerData: null });

  expect(screen.getByText(IMPRINT.name)).toBeOnTheScreen();
  expect(screen.queryByText('Register data')).not.toBeOnTheScreen();
});

test('the email address opens a draft', async () => {
  Linking.openURL.mockResolvedValue(true);
  await launchWithImprint('/imprint');

  await pressElement(screen.getByRole('link', { name: IMPRINT.email }));

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:kontakt@example.org');
});

test('the imprint is readable offline without having been opened before', async () => {
  const { api, relaunchApp } = await launchWithImprint(null);
  api.failure = 'networkError';

  await relaunchApp({ path: '/imprint' });

  expect(screen.getByText(IMPRINT.name)).toBeOnTheScreen();
});

test('an imprint that the operator removed is reported as missing', async () => {
  const { api, relaunchApp } = await launchWithImprint('/imprint');
  api.data.config.imprint = null;

  await relaunchApp({ path: '/imprint' });

  expect(screen.getByText(MISSING_IMPRINT_TEXT)).toBeOnTheScreen();
});

test('an imprint that could not be loaded is not reported as missing', async () => {
  await launchOffline('/imprint');

  expect(screen.getByText('No data loaded yet. Connect to the internet.')).toBeOnTheScreen();
  expect(screen.queryByText(MISSING_IMPRINT_TEXT)).not.toBeOnTheScreen();
});

test('a retry after a failure loads the imprint', async () => {
  const { api } = await launchOffline('/imprint');
  api.data.config.imprint = IMPRINT;
  api.failure = null;

  await pressButton('Try again');

  expect(screen.getByText(IMPRINT.name)).toBeOnTheScreen();
});
