import type { PushProvider } from '../api';

/** `undetermined`: not granted, but `register` can still show the system prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushAvailability =
  { provider: PushProvider } | { provider: null; reason: 'browser' | 'unsupportedBuild' };

export type Unsubscribe = () => void;

/** The device's side of push. Tokens carry their provider as a prefix: `fcm:` or `apns:`. */
export interface PushService {
  readonly availability: PushAvailability;
  /** Never shows a prompt and never requests a token. */
  getPermission(): Promise<PushPermission>;
  /** Prompts if necessary. Resolves to null without permission; rejects if no token is issued. */
  register(): Promise<string | null>;
  /** Invalidates the token. `register` and `unregister` take effect in call order. */
  unregister(): Promise<void>;
  onTokenChange(listener: (pushToken: string) => void): Unsubscribe;
  /** Reports taps on notifications, including the tap that launched the app. */
  onOpen(listener: (incidentId: string) => void): Unsubscribe;
}
