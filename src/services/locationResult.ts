import type { Coordinate } from '@/utils/map/projection';

export const LOCATION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'servicesOff' | 'undetermined';

export type LocationResult = { coordinate: Coordinate } | { failure: LocationFailure };
