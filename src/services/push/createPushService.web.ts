import type { PushService, Unsubscribe } from './pushService';

function ignoreListener(): Unsubscribe {
  return () => undefined;
}

/** The browser version has no push provider: it never prompts, and no event ever occurs. */
export function createPushService(): PushService {
  return {
    availability: { provider: null, reason: 'browser' },
    getPermission: async () => 'undetermined',
    register: () => Promise.reject(new Error('Push is unavailable in the browser version')),
    unregister: async () => undefined,
    onTokenChange: ignoreListener,
    onOpen: ignoreListener,
  };
}
