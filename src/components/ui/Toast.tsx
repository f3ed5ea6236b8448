import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  /** The toast stands above the tab bar and a footer of this height. */
  footerHeight: number;
  onDismiss: () => void;
}

export function Toast({ message, action, footerHeight, onDismiss }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + TAB_BAR_HEIGHT + footerHeight + SPACING.md;
  return (
    <View testID="toast" style={[styles.container, { bottom }]}>
      <View role="alert" style={styles.toast}>
        <View style={styles.content}>
          <AppText variant="small" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            >
              <AppText variant="label" color="accent">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
        <IconButton icon={X} color="icon" label={t('common.close')} onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 600,
    flexDirection: 'row',
    padding: 2,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.overlay,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
  content: { flex: 1 },
  message: { paddingVertical: SPACING.md },
  action: { minHeight: TOUCH_TARGET_SIZE, marginTop: -SPACING.md, justifyContent: 'center' },
}));
