import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import geoOrigin from '@/assets/geo/origin.json';
import { BUILD_CONFIG } from '@/constants/buildConfig';
import { launchApp, pressButton, pressElement, PUBLIC_URL } from '../support/launchApp';
import { launchOffline } from '../support/launchOffline';

test.each([
  ['/settings', 'About Einsatzblick'],
  ['/settings', 'Data sources'],
  ['/settings', 'Privacy'],
  ['/settings', 'Imprint'],
  ['/about', 'Data sources'],
  ['/about', 'Privacy'],
  ['/about', 'Imprint'],
])('%s opens "%s" offline', async (path, title) => {
  await launchOffline(path);

  await pressButton(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each(['/settings', '/about'])('%s links to the browser version', async (path) => {
  Linking.openURL.mockResolvedValue(true);
  await launchApp({ path });

  await pressElement(screen.getByRole('link', { name: 'Browser version' }));

  expect(Linking.openURL).toHaveBeenCalledWith(PUBLIC_URL);
});

test.each(['/settings', '/about'])('%s shows the version of the build', async (path) => {
  jest.replaceProperty(BUILD_CONFIG, 'version', '4.5.6');

  await launchApp({ path });

  expect(screen.getByText(/Version 4\.5\.6$/)).toBeOnTheScreen();
});

test.each([
  /not affiliated with any fire service, association, control center or authority/,
  /It is not an alerting or incident-management system/,
  /delayed, incomplete or inaccurate\. Only the responsible authorities are authoritative/,
  /An empty map does not mean nothing is happening/,
  /A notification is not an alarm/,
  /Carinthia, Salzburg and Vienna are not yet covered/,
])('About states %s offline', async (expectedText) => {
  await launchOffline('/about');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ...geoOrigin.credits,
  { name: 'Montserrat', license: 'SIL OFL 1.1' },
  { name: 'Lucide', license: 'ISC' },
])('About credits $name with its license', async ({ name, license }) => {
  await launchApp({ path: '/about' });

  expect(screen.getByRole('link', { name })).toHaveTextContent(license, { exact: false });
});

test.each([
  [true, /only approximate/],
  [false, /are simplified/],
])('isApproximate %s describes the boundaries as %s', async (isApproximate, expectedText) => {
  jest.replaceProperty(geoOrigin, 'isApproximate', isApproximate);

  await launchApp({ path: '/about' });

  expect(screen.getByText(/^The boundaries on the map/)).toHaveTextContent(expectedText);
});
