import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FeedBanner } from '@/components/feed/FeedBanner';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { ShareButton } from '@/components/ui/ShareButton';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/fontScale';
import type { ManualRefresh } from '@/hooks/useManualRefresh';
import type { StateFeed } from '@/hooks/useStateFeed';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { OVERLAY_MARGIN, OVERLAY_SHADOW, OverlaySurface } from './OverlaySurface';

export const MIN_STATUS_BAR_HEIGHT = TOUCH_TARGET_SIZE + 1.5 * OVERLAY_MARGIN;

interface FeedStatusBarProps extends Pick<ViewProps, 'onLayout'> {
  feed: StateFeed;
  manualRefresh: ManualRefresh;
}

/** The age of the data and the actions on the state, floating at the top of the map. */
export function FeedStatusBar({ feed, manualRefresh, onLayout }: FeedStatusBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar} onLayout={onLayout}>
      <FeedBanner
        status={feed.status}
        lastOkAt={feed.lastOkAt}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.banner}
      />
      <OverlaySurface style={styles.actions}>
        <RefreshButton {...manualRefresh} />
        <ShareButton
          summary={t('share.state', { state: t(`common.states.${feed.stateCode}`) })}
          path={`/state/${feed.stateCode}`}
        />
      </OverlaySurface>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    // Above the map and the sheet's backdrop.
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: OVERLAY_MARGIN,
    padding: OVERLAY_MARGIN,
    paddingBottom: OVERLAY_MARGIN / 2,
    pointerEvents: 'box-none',
  },
  banner: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    boxShadow: OVERLAY_SHADOW,
  },
  actions: { flexDirection: 'row' },
});
