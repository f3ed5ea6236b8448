import { useNotificationTaps } from './useNotificationTaps';
import { useSubscriptionSync } from './useSubscriptionSync';

/** Mount it once, inside the `NavigationContainer`. */
export function NotificationController(): null {
  useSubscriptionSync();
  useNotificationTaps();
  return null;
}
