import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toViennaTime } from '@/utils/viennaTime';

const TICK_INTERVAL_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers pause in the background.
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Derives a value from the current time and renders again only when that value changes. */
export function useClock<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}

/** Epoch milliseconds at the resolution of the clock's tick. */
export function useNow(): number {
  return useClock((nowMs) => nowMs - (nowMs % TICK_INTERVAL_MS));
}

/** The current Europe/Vienna date as `YYYY-MM-DD`. */
export function useToday(): string {
  return useClock((nowMs) => toViennaTime(nowMs).date);
}
