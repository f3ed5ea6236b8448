// On a phone, this defines `location` as the bundler's URL, in Expo Go and in a debug build alike.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { View } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/services/services';
import { FakeNotificationBanner } from './push/FakeNotificationBanner';
import { FakePushService } from './push/FakePushService';
import { SampleDataLabel } from './SampleDataLabel';

// The API runs on the bundler's host, which this device has just reached.
const publicUrl = location.origin;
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
  <View style={{ flex: 1 }}>
    <App services={services} />
    {process.env.EXPO_PUBLIC_HAS_LIVE_DATA !== 'true' && <SampleDataLabel />}
    <FakeNotificationBanner push={push} services={services} />
  </View>
));
