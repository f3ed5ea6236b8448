import { memo, Suspense, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMapPalette } from '@/hooks/useMapPalette';
import { LazyMapArea } from './lazyMapViews';
import type { MapAreaProps, MapFrame } from './MapArea';
import type { MapScreenModel } from './mapScreenModel';

type DeferredMapProps = Pick<MapScreenModel, 'feed' | 'list'> &
  Omit<MapFrame, 'size'> &
  Pick<ViewProps, 'onFocus' | 'importantForAccessibility' | 'accessibilityElementsHidden'> & {
    isListVisible: boolean;
  };

const SuspendedMapArea = memo(function SuspendedMapArea(props: MapAreaProps): ReactNode {
  return (
    <Suspense>
      <LazyMapArea {...props} />
    </Suspense>
  );
});

/** Fills its parent with the map, which is loaded and updated after the list. */
export function DeferredMap({
  feed: { stateCode, status, incidents },
  list,
  topInset,
  bottomInset,
  isListVisible,
  ...viewProps
}: DeferredMapProps): ReactNode {
  const palette = useMapPalette();
  const [size, handleLayout] = useLayoutSize();
  const mapFeed = useDeferredValue(
    useMemo(() => ({ stateCode, status, incidents }), [stateCode, status, incidents]),
  );
  return (
    <View
      testID="map-frame"
      style={[styles.frame, { backgroundColor: palette.background }]}
      onLayout={handleLayout}
      {...viewProps}
    >
      {size && isListVisible && (
        <SuspendedMapArea
          feed={mapFeed}
          size={size}
          topInset={topInset}
          bottomInset={bottomInset}
          filter={list.filter}
          onFilterChange={list.setFilter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
