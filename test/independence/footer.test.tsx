import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Share, StyleSheet } from 'react-native';
import { TAB_BAR_HEIGHT } from '@/theme';
import { launchApp, pressButton } from '../support/launchApp';
import { launchOffline } from '../support/launchOffline';

const FOOTER_TEXT = 'Not an official alerting service';

test.each([
  ['en', FOOTER_TEXT, 'Emergency 122'],
  ['de', 'Kein offizieller Alarmierungsdienst', 'Notruf 122'],
])('the map shows the footer in %s', async (language, disclaimer, emergencyLabel) => {
  await launchApp({ language });

  expect(screen.getByRole('button', { name: disclaimer })).toBeVisible();
  expect(screen.getByRole('button', { name: emergencyLabel })).toBeVisible();
});

test('the footer is shown before any data has loaded', async () => {
  await launchOffline();

  expect(screen.getByText(FOOTER_TEXT)).toBeVisible();
});

test('the footer is shown in the wide layout', async () => {
  await launchApp({ window: { width: 1280, height: 800 } });

  expect(screen.getByText(FOOTER_TEXT)).toBeVisible();
});

test('the footer is not truncated at 320 px and 200% font size', async () => {
  await launchApp({ window: { width: 320, height: 568, fontScale: 2 } });

  expect(screen.getByText(FOOTER_TEXT)).not.toHaveProp('numberOfLines');
});

test('the footer does not move with the sheet', async () => {
  await launchApp();

  expect(within(screen.UNSAFE_getByType(BottomSheet)).queryByText(FOOTER_TEXT)).toBeNull();
});

test('a toast stays above a footer that large text has enlarged', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No share target'));
  await launchApp();
  fireEvent(screen.getByText(FOOTER_TEXT), 'layout', { nativeEvent: { layout: { height: 120 } } });

  await pressButton('Share');

  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast').props.style);
  expect(bottom).toBeGreaterThan(TAB_BAR_HEIGHT + 120);
});

test('the footer opens About', async () => {
  await launchApp();

  await pressButton(FOOTER_TEXT);

  expect(screen.getByRole('heading', { name: 'About Einsatzblick' })).toBeOnTheScreen();
});

test('the footer dials 122 only after a confirmation', async () => {
  Linking.openURL.mockResolvedValue(true);
  await launchApp();

  await pressButton('Emergency 122');
  expect(Linking.openURL).not.toHaveBeenCalled();

  await pressButton('Call 122');
  expect(Linking.openURL.mock.calls).toEqual([['tel:122']]);
});
