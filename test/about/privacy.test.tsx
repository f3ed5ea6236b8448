import { screen } from '@testing-library/react-native';
import { BUILD_CONFIG } from '@/constants/buildConfig';
import { launchOffline } from '../support/launchOffline';

test.each([
  ['the absence of tracking', /Einsatzblick itself does not track/],
  ['the position', /never sent to the Einsatzblick server/],
  ['server logs', /receives your IP address.*keeps no log/],
  ['the subscription', /push token\), the fire departments you chose/],
  ['the push providers', /Apple or Google \(Firebase Cloud Messaging\) delivers/],
  ['Google Maps', /IP address, a pseudonymous identifier.*visible map area/],
  ['retention', /deletes ended incidents 30 days after/],
  ['user rights', /right of access, rectification, erasure/],
])('the privacy notice covers %s offline', async (_topic, expectedText) => {
  await launchOffline('/privacy');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [true, 'You are using a version with Google Maps'],
  [false, 'You are using a version without Google Maps'],
])('a build with hasGoogleMapsKey %s says "%s"', async (hasGoogleMapsKey, expectedText) => {
  jest.replaceProperty(BUILD_CONFIG, 'hasGoogleMapsKey', hasGoogleMapsKey);

  await launchOffline('/privacy');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
