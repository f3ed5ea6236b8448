import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { waitWithTimeout } from '@/utils/waitWithTimeout';
import { LOCATION_TIMEOUT_MS, type LocationResult } from './locationResult';

/** Asks for permission if necessary and reads the position once. An approximate one is enough. */
export async function requestLocation(): Promise<LocationResult> {
  try {
    // Checked first, because iOS reports the permission as denied while services are off.
    if (!(await hasServicesEnabledAsync())) return { failure: 'servicesOff' };
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { failure: 'denied' };
    // expo-location has no timeout option.
    const { coords } = await waitWithTimeout(
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }),
      LOCATION_TIMEOUT_MS,
    );
    return { coordinate: coords };
  } catch {
    return { failure: 'undetermined' };
  }
}
