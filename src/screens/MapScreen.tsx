import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DisclaimerFooter } from '@/components/independence/DisclaimerFooter';
import { suppressClickAfterDrag } from '@/components/map/desktopInput';
import { PanelLayout } from '@/components/map/PanelLayout';
import { SheetLayout } from '@/components/map/SheetLayout';
import type { TabParamList } from '@/components/navigation/routes';
import { StateActivityChips } from '@/components/state/StateActivityChips';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useListFilter } from '@/hooks/map/useListFilter';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useMapFeed } from '@/hooks/map/useMapFeed';
import { useViewSubscription } from '@/hooks/map/useViewSubscription';
import type { StateCode } from '@/services/api';
import { useAppDispatch } from '@/store/hooks';
import { updateSettings } from '@/store/settings';
import { createThemedStyles, SPACING } from '@/theme';

/** Width over height from which a sheet would leave the map no room, as on a phone held sideways. */
const MIN_PANEL_ASPECT_RATIO = 1.6;

export function MapScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Map'>): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasPanel = useIsWideLayout() || width / height >= MIN_PANEL_ASPECT_RATIO;
  const screenRef = useViewSubscription(suppressClickAfterDrag);
  const { stateCode } = route.params;
  const feed = useMapFeed(stateCode);
  const list = useListFilter(stateCode, feed.incidents);
  const { isRefreshing, startRefresh } = useManualRefresh(feed.refresh);
  const manualRefresh = useMemo(
    () => ({ isRefreshing, startRefresh }),
    [isRefreshing, startRefresh],
  );

  useEffect(() => {
    dispatch(updateSettings({ lastStateCode: stateCode }));
  }, [dispatch, stateCode]);

  function selectState(selectedStateCode: StateCode): void {
    list.setFilter(null);
    navigation.setParams({ stateCode: selectedStateCode });
  }

  const Layout = hasPanel ? PanelLayout : SheetLayout;
  return (
    <View
      ref={screenRef}
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.chips}>
        <StateActivityChips feed={feed} onSelect={selectState} />
      </View>
      <Layout feed={feed} list={list} manualRefresh={manualRefresh} />
      <DisclaimerFooter />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1 },
  chips: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderBottomColor: palette.divider },
}));
