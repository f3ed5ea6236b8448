import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useClock';
import { RADIUS, SPACING, useAppTheme, type ColorName } from '@/theme';
import type { FeedStatus } from '@/utils/feedStatus';
import { formatTimestamp } from '@/utils/formatTime';

const APPEARANCES: Record<FeedStatus, { icon: LucideIcon; fill: ColorName; label: ColorName }> = {
  current: { icon: Clock, fill: 'overlay', label: 'secondaryText' },
  loading: { icon: Clock, fill: 'overlay', label: 'secondaryText' },
  notConnected: { icon: Unplug, fill: 'card', label: 'text' },
  outdated: { icon: Clock, fill: 'warningContainer', label: 'warning' },
  sourceDown: { icon: TriangleAlert, fill: 'warningContainer', label: 'warning' },
  offline: { icon: WifiOff, fill: 'stale', label: 'onStale' },
  unavailable: { icon: WifiOff, fill: 'stale', label: 'onStale' },
};

interface BannerText {
  problem?: string;
  detail?: string;
}

function getBannerText(t: TFunction, status: FeedStatus, time: string | null): BannerText {
  const lastUpdated = time === null ? undefined : t('feed.lastUpdated', { time });
  switch (status) {
    case 'current':
      return { detail: lastUpdated };
    case 'loading':
      return { detail: t('common.loading') };
    case 'notConnected':
      return { problem: t('feed.noSource') };
    case 'unavailable':
      return { problem: t('feed.noConnection') };
    case 'offline':
    case 'outdated':
      return { problem: t(`feed.${status}`), detail: lastUpdated };
    case 'sourceDown':
      return {
        problem: time === null ? t('feed.sourceDownWithoutData') : t('feed.sourceDown', { time }),
      };
  }
}

interface FeedBannerProps {
  status: FeedStatus;
  lastOkAt: string | null;
  /** Limits text scaling where the banner covers other content. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** States how old the displayed data is, and why it is not current. */
export function FeedBanner({
  status,
  lastOkAt,
  maxFontSizeMultiplier,
  style,
}: FeedBannerProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const today = useToday();
  const { icon, fill, label } = APPEARANCES[status];
  const { problem, detail } = getBannerText(
    t,
    status,
    lastOkAt && formatTimestamp(t, lastOkAt, today),
  );
  return (
    <View
      accessible
      aria-live={problem ? 'polite' : 'off'}
      style={[styles.banner, { backgroundColor: palette[fill] }, style]}
    >
      <Icon icon={icon} size={16} color={label} />
      <View style={styles.text}>
        {problem !== undefined && (
          <AppText
            variant="captionBold"
            color={label}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {problem}
          </AppText>
        )}
        {detail !== undefined && (
          <AppText variant="caption" color={label} maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flexShrink: 1 },
});
