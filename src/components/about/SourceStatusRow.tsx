import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useClock';
import type { State } from '@/services/api';
import { SPACING, type ColorName } from '@/theme';
import { formatTimestamp } from '@/utils/formatTime';

export interface SourceStatusRowProps {
  /** Undefined when the current status is unknown. */
  status: Pick<State, 'sourceConfigured' | 'sourceOk' | 'lastOkAt'> | undefined;
  isChecking: boolean;
}

function describeStatus(
  t: TFunction,
  { status, isChecking }: SourceStatusRowProps,
  today: string,
): { icon: LucideIcon; color: ColorName; text: string } {
  if (!status) {
    return isChecking
      ? { icon: Clock, color: 'secondaryText', text: t('about.sources.status.checking') }
      : { icon: WifiOff, color: 'secondaryText', text: t('about.sources.status.unknown') };
  }
  if (!status.sourceConfigured) return { icon: Unplug, color: 'text', text: t('feed.noSource') };
  if (status.lastOkAt === null) {
    return { icon: TriangleAlert, color: 'warning', text: t('feed.sourceDownWithoutData') };
  }
  const time = formatTimestamp(t, status.lastOkAt, today);
  return status.sourceOk
    ? { icon: Clock, color: 'accent', text: t('about.sources.status.reachable', { time }) }
    : { icon: TriangleAlert, color: 'warning', text: t('feed.sourceDown', { time }) };
}

export function SourceStatusRow(props: SourceStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, color, text } = describeStatus(t, props, useToday());
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={16} color={color} />
      <AppText variant="small" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
