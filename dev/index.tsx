import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { App } from '@/App';
import type { Services } from '@/services/services';
import { FakeNotificationBanner } from './push/FakeNotificationBanner';
import { FakePushService } from './push/FakePushService';

const hostUri = Constants.expoConfig?.hostUri;
const publicUrl = hostUri ? `http://${hostUri}` : window.location.origin;
const apiUrl = new URL(publicUrl);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? apiUrl.port;

const push = new FakePushService();

const services: Services = {
  apiUrl: apiUrl.origin,
  publicUrl,
  linkPrefixes: [publicUrl, createURL('/')],
  fetch: (url, init) => fetch(url, init),
  push,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <FakeNotificationBanner push={push} services={services} />
  </>
));
