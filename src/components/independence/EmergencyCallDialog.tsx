import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Modal, ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useShowToast } from '@/components/ui/ToastProvider';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

export const EMERGENCY_NUMBERS = ['122', '133', '144', '112'] as const;

export type EmergencyNumber = (typeof EMERGENCY_NUMBERS)[number];

interface EmergencyCallDialogProps {
  number: EmergencyNumber;
  isVisible: boolean;
  onClose: () => void;
}

/** The only code that dials an emergency number, so that dialing always takes a second tap. */
export function EmergencyCallDialog({
  number,
  isVisible,
  onClose,
}: EmergencyCallDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const title = t('independence.call.title', { number });

  function dialNumber(): void {
    onClose();
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('independence.call.failed', { number }) }),
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog} onAccessibilityEscape={onClose}>
          {/* Only the text scrolls, so that the call button is visible at any font size. */}
          <ScrollView bounces={false} style={styles.scrollView} contentContainerStyle={styles.text}>
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            <AppText color="secondaryText">{t(`independence.call.messages.${number}`)}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={t('common.cancel')} style={styles.button} onPress={onClose} />
            <Button
              variant="filled"
              icon={Phone}
              label={t('independence.call.confirm', { number })}
              style={styles.button}
              onPress={dialNumber}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    // Clears the status bar and the home indicator when large text fills the screen.
    paddingVertical: 2 * SPACING.xxl,
    backgroundColor: palette.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: 2 * RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  scrollView: { flexGrow: 0 },
  text: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
