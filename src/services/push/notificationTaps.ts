import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type { PushService } from './pushService';

/** Starts listening at once and buffers the latest tap until the returned function is called. */
export function observeNotificationTaps(): PushService['onOpen'] {
  const listeners = new Set<(incidentId: string) => void>();
  const handledIdentifiers = new Set<string>();
  let bufferedIncidentId: string | null = null;

  function handleResponse({ notification: { request } }: NotificationResponse): void {
    clearLastNotificationResponse();
    const incidentId = request.content.data?.incidentId;
    if (typeof incidentId !== 'string' || incidentId === '') return;
    if (handledIdentifiers.has(request.identifier)) return;
    handledIdentifiers.add(request.identifier);
    if (listeners.size === 0) bufferedIncidentId = incidentId;
    listeners.forEach((listener) => listener(incidentId));
  }

  // The tap that launched the app can be reported by either call, or by both.
  addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return (listener) => {
    listeners.add(listener);
    if (bufferedIncidentId !== null) listener(bufferedIncidentId);
    bufferedIncidentId = null;
    return () => void listeners.delete(listener);
  };
}
