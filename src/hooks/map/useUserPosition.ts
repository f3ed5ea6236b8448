import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import type { ToastContent } from '@/components/ui/Toast';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { StateCode } from '@/services/api';
import { requestLocation } from '@/services/location';
import type { LocationFailure, LocationResult } from '@/services/locationResult';
import { findStateCode, isCoveredState } from '@/utils/map/geography';
import { containsPoint, createBounds, type Bounds, type Point } from '@/utils/map/geometry';
import { AUSTRIA_BOUNDS, projectCoordinate, UNITS_PER_KILOMETER } from '@/utils/map/projection';
import { useStateSwitchAction } from './useStateSwitchAction';

const SURROUNDINGS = { width: 40 * UNITS_PER_KILOMETER, height: 40 * UNITS_PER_KILOMETER };

export interface UserPosition {
  point: Point | null;
  isLocating: boolean;
  locateUser: () => void;
}

/** The position exists only in this hook's state: it reaches neither the store nor a request. */
export function useUserPosition(
  stateCode: StateCode,
  showBounds: (bounds: Bounds) => void,
): UserPosition {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const createSwitchAction = useStateSwitchAction();
  const [point, setPoint] = useState<Point | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  function getFailureToast(failure: LocationFailure): ToastContent {
    if (failure !== 'denied') return { message: t(`map.location.${failure}`) };
    if (Platform.OS === 'web') return { message: t('map.location.deniedInBrowser') };
    return {
      message: t('map.location.denied'),
      action: { label: t('common.openSystemSettings'), onPress: () => void Linking.openSettings() },
    };
  }

  function showPosition(position: Point): void {
    setPoint(position);
    // Farther away, the outline map would be empty.
    if (containsPoint(AUSTRIA_BOUNDS, position)) showBounds(createBounds(position, SURROUNDINGS));

    const code = findStateCode(position);
    if (code === null || !isCoveredState(code)) {
      showToast({ message: t('map.location.outsideCoverage') });
    } else if (code !== stateCode) {
      showToast({ message: t('map.location.inOtherState'), action: createSwitchAction(code) });
    }
  }

  // An effect event sees the state that is selected when the result arrives.
  const handleResult = useEffectEvent((result: LocationResult) => {
    setIsLocating(false);
    if ('failure' in result) showToast(getFailureToast(result.failure));
    else showPosition(projectCoordinate(result.coordinate));
  });

  useEffect(() => {
    if (isLocating) void requestLocation().then((result) => handleResult(result));
  }, [isLocating]);

  return { point, isLocating, locateUser: () => setIsLocating(true) };
}
