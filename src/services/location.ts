import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { LOCATION_TIMEOUT_MS, type LocationResult } from './locationResult';

/** expo-location has no timeout option. A position that arrives after the timeout is discarded. */
function readPosition(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve({ failure: 'undetermined' }), LOCATION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(({ coords }) => resolve({ coordinate: coords }), reject)
      .finally(() => clearTimeout(timeout));
  });
}

/** Asks for permission if necessary and reads the position once. An approximate one is enough. */
export async function requestLocation(): Promise<LocationResult> {
  try {
    // Checked first, because iOS reports the permission as denied while services are off.
    if (!(await hasServicesEnabledAsync())) return { failure: 'servicesOff' };
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? await readPosition() : { failure: 'denied' };
  } catch {
    return { failure: 'undetermined' };
  }
}
