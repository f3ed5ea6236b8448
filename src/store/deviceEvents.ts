import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { api } from '@/services/api';
import type { AppDispatch } from './store';

/**
 * Reports foreground and reconnection events to the API client, which refetches on both.
 * A lost connection is not reported: only a failed request marks data as stale.
 */
export function subscribeToDeviceEvents(dispatch: AppDispatch): () => void {
  const { onFocus, onFocusLost, onOnline } = api.internalActions;
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });
  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) dispatch(onOnline());
  });
  return () => {
    appStateSubscription.remove();
    networkSubscription.remove();
  };
}
