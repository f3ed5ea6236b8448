import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, pressElement } from '../support/launchApp';
import { launchOffline } from '../support/launchOffline';

const DIALOG_TITLE = 'Call emergency number 122?';

beforeEach(async () => {
  Linking.openURL.mockResolvedValue(true);
  await launchOffline('/about');
});

test.each([
  ['Fire brigade', '122'],
  ['Police', '133'],
  ['Ambulance', '144'],
  ['European emergency', '112'],
])('"%s" dials %s only after a confirmation', async (serviceName, number) => {
  await pressButton(serviceName);
  expect(Linking.openURL).not.toHaveBeenCalled();

  await pressButton(`Call ${number}`);
  expect(Linking.openURL.mock.calls).toEqual([[`tel:${number}`]]);
});

test.each([
  ['the cancel button', () => pressButton('Cancel')],
  ['the back button', () => fireEvent(screen.getByText(DIALOG_TITLE), 'requestClose')],
])('%s closes the confirmation without dialing', async (_control, closeDialog) => {
  await pressButton('Fire brigade');

  await closeDialog();

  expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a device that cannot call says which number to dial', async () => {
  Linking.openURL.mockRejectedValue(new Error('No app handles tel: URLs'));
  await pressButton('Ambulance');

  await pressButton('Call 144');

  expect(screen.getByText(/dial 144 directly on a phone/)).toBeOnTheScreen();
});

test('the number for deaf people opens an SMS draft', async () => {
  await pressElement(screen.getByRole('link', { name: 'For deaf people' }));

  expect(Linking.openURL).toHaveBeenCalledWith('sms:0800133133');
});
