import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/**
 * Calls `subscribe` once with the view that receives the returned ref. A ref callback cannot do
 * this, because react-native-web discards its cleanup function.
 */
export function useViewSubscription(
  subscribe: (view: View) => (() => void) | undefined,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const subscribeToView = useEffectEvent(subscribe);
  useEffect(() => (viewRef.current ? subscribeToView(viewRef.current) : undefined), []);
  return viewRef;
}
