import { lazy, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';
import type { MapAreaProps } from './MapArea';
import type { MiniMapCanvasProps } from './MiniMapCanvas';

interface MapViews {
  MapArea: ComponentType<MapAreaProps>;
  MiniMapCanvas: ComponentType<MiniMapCanvasProps>;
}

function MapLoadError(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText variant="small" color="secondaryText" style={styles.message}>
        {t('map.loadFailed')}
      </AppText>
    </View>
  );
}

/** In the browser this is a request. Its failure must not take the list or the detail with it. */
function loadMapViews(): Promise<MapViews> {
  return import('./mapViews').catch(() => ({ MapArea: MapLoadError, MiniMapCanvas: MapLoadError }));
}

export const LazyMapArea = lazy(async () => ({ default: (await loadMapViews()).MapArea }));

export const LazyMiniMapCanvas = lazy(async () => ({
  default: (await loadMapViews()).MiniMapCanvas,
}));

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
  message: { textAlign: 'center' },
});
