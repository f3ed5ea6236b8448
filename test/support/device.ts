import { act } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Linking } from 'react-native';

/** Runs timers, promises and the renders that they cause. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` ends and can start further requests and batched store updates.
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Calls the listeners that were passed to the mock `subscribe` and not removed since. */
async function emitEvent(subscribe, event) {
  const { calls, results } = subscribe.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map((args) => args.at(-1));
  await act(async () => listeners.forEach((listener) => listener(event)));
  await advanceTime();
}

export const changeAppState = (appState) => emitEvent(AppState.addEventListener, appState);
export const emitNetworkState = (networkState) => emitEvent(addNetworkStateListener, networkState);
export const receiveLink = (url) => emitEvent(Linking.addEventListener, { url });

export const WIFI_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: true };

export async function reconnectNetwork() {
  await emitNetworkState({ type: 'NONE', isConnected: false, isInternetReachable: false });
  await emitNetworkState(WIFI_STATE);
}
