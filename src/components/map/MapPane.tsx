import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { MapArea, type MapFrame } from './MapArea';
import type { MapScreenModel } from './mapScreenModel';

interface MapPaneProps extends Pick<MapScreenModel, 'feed' | 'list'>, Omit<MapFrame, 'size'> {
  /** Covers the map, but precedes it in the keyboard's order. */
  sheet?: ReactNode;
  /** Hides the map from a phone's screen reader. */
  isMapCovered?: boolean;
  onMapFocus?: ViewProps['onFocus'];
}

/** Fills its parent with the map, which is updated after the list. It is the root of all gestures. */
export function MapPane({
  feed: { stateCode, status, incidents },
  list,
  topInset,
  bottomInset,
  sheet,
  isMapCovered = false,
  onMapFocus,
}: MapPaneProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const mapFeed = useDeferredValue(
    useMemo(() => ({ stateCode, status, incidents }), [stateCode, status, incidents]),
  );
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {sheet}
      <View
        testID="map-frame"
        style={styles.frame}
        accessibilityElementsHidden={isMapCovered}
        importantForAccessibility={isMapCovered ? 'no-hide-descendants' : 'auto'}
        onLayout={handleLayout}
        onFocus={onMapFocus}
      >
        {size && (
          <MapArea
            feed={mapFeed}
            size={size}
            topInset={topInset}
            bottomInset={bottomInset}
            filter={list.filter}
            onFilterChange={list.setFilter}
          />
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
