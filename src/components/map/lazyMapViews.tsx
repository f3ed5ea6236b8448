import { lazy, Suspense, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';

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

/**
 * The returned view loads the map's chunk after the rest of its screen has rendered. In the browser
 * that is a request, whose failure must leave the list and the detail usable.
 */
function createLazyView<Props extends object>(
  selectView: (views: typeof import('./mapViews')) => ComponentType<Props>,
): ComponentType<Props> {
  const LoadedView = lazy<ComponentType<Props>>(async () => ({
    default: await import('./mapViews').then(selectView, () => MapLoadError),
  }));
  return function LazyView(props: Props): ReactNode {
    const hasScreenRendered = useDeferredValue(true, false);
    return <Suspense>{hasScreenRendered && <LoadedView {...props} />}</Suspense>;
  };
}

export const LazyMapPane = createLazyView(({ MapPane }) => MapPane);
export const LazyMapWithSheet = createLazyView(({ MapWithSheet }) => MapWithSheet);
export const LazyMiniMapCanvas = createLazyView(({ MiniMapCanvas }) => MiniMapCanvas);

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
  message: { textAlign: 'center' },
});
