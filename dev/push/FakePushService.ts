import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import type {
  PushAvailability,
  PushPermission,
  PushService,
  Unsubscribe,
} from '@/services/push/pushService';

const TOKEN_KEY = 'dev:push-token';
const PERMISSION_KEY = 'dev:push-permission';

/** Stands in for the operating system, which keeps permission and token across restarts. */
export class FakePushService implements PushService {
  availability: PushAvailability = { provider: 'fcm' };
  /** The user's answer to the permission prompt. */
  promptAnswer: PushPermission = 'granted';
  /** Null until `register` has succeeded in this process. */
  pushToken: string | null = null;

  private readonly tokenListeners = new Set<(pushToken: string) => void>();
  private readonly openListeners = new Set<(incidentId: string) => void>();
  private bufferedIncidentId: string | null = null;

  async getPermission(): Promise<PushPermission> {
    const permission = await AsyncStorage.getItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  }

  async register(): Promise<string | null> {
    if ((await this.getPermission()) === 'undetermined') {
      await this.setPermission(this.promptAnswer);
    }
    if ((await this.getPermission()) !== 'granted') return null;
    this.pushToken = (await AsyncStorage.getItem(TOKEN_KEY)) ?? (await this.rotateToken());
    return this.pushToken;
  }

  async unregister(): Promise<void> {
    this.pushToken = null;
    await AsyncStorage.removeItem(TOKEN_KEY);
  }

  onTokenChange(listener: (pushToken: string) => void): Unsubscribe {
    this.tokenListeners.add(listener);
    return () => void this.tokenListeners.delete(listener);
  }

  onOpen(listener: (incidentId: string) => void): Unsubscribe {
    this.openListeners.add(listener);
    if (this.bufferedIncidentId !== null) this.tapNotification(this.bufferedIncidentId);
    return () => void this.openListeners.delete(listener);
  }

  /** Simulates a change in the system settings. */
  setPermission(permission: PushPermission): Promise<void> {
    return AsyncStorage.setItem(PERMISSION_KEY, permission);
  }

  async rotateToken(): Promise<string> {
    const pushToken = `fcm:${nanoid()}`;
    this.pushToken = pushToken;
    await AsyncStorage.setItem(TOKEN_KEY, pushToken);
    this.tokenListeners.forEach((listener) => listener(pushToken));
    return pushToken;
  }

  /** Without a listener, the tap is buffered like one that launches the app. */
  tapNotification(incidentId: string): void {
    this.bufferedIncidentId = this.openListeners.size === 0 ? incidentId : null;
    this.openListeners.forEach((listener) => listener(incidentId));
  }
}
