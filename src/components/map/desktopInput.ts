// Mouse and keyboard input. Phones pinch instead, and React Native has no wheel or key events there.
import type { FocusEvent, View } from 'react-native';
import type { Point } from '@/utils/map/geometry';

export interface DesktopInputHandlers {
  /** `screenPoint` is null when a key caused the zoom. */
  onZoom: (factor: number, screenPoint: Point | null) => void;
  onPan: (offset: Point) => void;
}

export function canPinch(): boolean {
  return true;
}

/** A touch gives no view the focus. */
export function isKeyboardFocus(_event: FocusEvent): boolean {
  return true;
}

/** Returns the function that ends the subscription, if there is one. */
export function subscribeToDesktopInput(
  _view: View,
  _handlers: DesktopInputHandlers,
): (() => void) | undefined {
  return undefined;
}

export function subscribeToWheel(_view: View, _onWheel: () => void): (() => void) | undefined {
  return undefined;
}

/** On phones, a recognized gesture already cancels the press that it began on. */
export function suppressClickAfterDrag(_view: View): (() => void) | undefined {
  return undefined;
}
