import { LOCATION_TIMEOUT_MS, type LocationResult } from './locationResult';

const MAX_POSITION_AGE_MS = 60_000;

/** In the browser, expo-location waits without a timeout and accepts a position of any age. */
export function requestLocation(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ coordinate: coords }),
      (error) =>
        resolve({ failure: error.code === error.PERMISSION_DENIED ? 'denied' : 'undetermined' }),
      { timeout: LOCATION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}
