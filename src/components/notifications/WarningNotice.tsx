import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

interface WarningNoticeProps {
  message: string;
  actionLabel: string;
  /** Null hides the action. */
  onAction: (() => void) | null;
  style?: StyleProp<ViewStyle>;
}

export function WarningNotice({
  message,
  actionLabel,
  onAction,
  style,
}: WarningNoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, style]}>
      <Icon icon={TriangleAlert} color="warning" />
      <View style={styles.content}>
        <AppText variant="small" color="warning">
          {message}
        </AppText>
        {onAction && (
          <Touchable style={styles.action} onPress={onAction}>
            <AppText variant="label" color="warning" style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.warningContainer,
  },
  content: { flex: 1 },
  action: { minHeight: TOUCH_TARGET_SIZE, marginBottom: -SPACING.sm, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
