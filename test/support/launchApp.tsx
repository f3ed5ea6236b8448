import { fireEvent, render, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { useLocales } from 'expo-localization';
import { Dimensions, Linking } from 'react-native';
import { App } from '@/App';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { FakeNotificationBanner } from '../../dev/push/FakeNotificationBanner';
import { FakePushService } from '../../dev/push/FakePushService';
import { advanceTime } from './device';

export const PUBLIC_URL = 'https://einsatzblick.example';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Starts the whole app on the API stand-in. `relaunchApp` restarts it with its device storage. */
export async function launchApp({
  api = new ApiStandIn(),
  push = new FakePushService(),
  path = null,
  language = 'en',
  window = {},
  services = {},
} = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  useLocales.mockReturnValue([{ languageCode: language }]);
  getInitialURL.mockResolvedValue(path && `${PUBLIC_URL}${path}`);
  Linking.addEventListener.mockImplementation(() => ({ remove: jest.fn() }));

  const appServices = {
    apiUrl: PUBLIC_URL,
    publicUrl: PUBLIC_URL,
    linkPrefixes: [PUBLIC_URL],
    fetch: api.fetch,
    push,
    ...services,
  };
  render(
    <>
      <App services={appServices} />
      <FakeNotificationBanner push={push} services={appServices} />
    </>,
  );
  await advanceTime();

  async function relaunchApp(options = {}) {
    await advanceTime();
    screen.unmount();
    return launchApp({ api, language, window, services, ...options });
  }
  return { api, push, relaunchApp };
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));

/** The tab bar renders after the screens, whose titles repeat its labels. */
export const openTab = (label) => pressElement(screen.getAllByText(label).at(-1));
