import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { createElement } from 'react';
import { App } from '@/App';
import { getPublicUrl } from '@/services/publicUrl';
import { createPushService } from '@/services/push/createPushService';
import type { Services } from '@/services/services';
import { registerServiceWorker } from '@/services/serviceWorker';

const publicUrl = getPublicUrl();

const services: Services = {
  apiUrl: publicUrl,
  publicUrl,
  linkPrefixes: [publicUrl, createURL('/')],
  fetch: (url, init) => fetch(url, init),
  push: createPushService(),
};

registerRootComponent(() => createElement(App, { services }));
registerServiceWorker();
