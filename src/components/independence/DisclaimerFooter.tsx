import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FooterHeightContext } from '@/components/ui/ToastProvider';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { EmergencyCallDialog } from './EmergencyCallDialog';

/** Fits the longest German word. With less width, the emergency button moves to a second row. */
const MIN_DISCLAIMER_WIDTH = 160;

export function DisclaimerFooter(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const reportHeight = useContext(FooterHeightContext);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <Touchable
        accessibilityHint={t('independence.footerHint')}
        style={[styles.control, styles.disclaimer, { flexBasis: MIN_DISCLAIMER_WIDTH * fontScale }]}
        onPress={() => navigation.navigate('About')}
      >
        <Icon icon={Info} size={14} />
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {t('independence.footer')}
        </AppText>
      </Touchable>
      <Touchable style={styles.control} onPress={() => setIsDialogVisible(true)}>
        <Icon icon={Phone} size={14} color="text" />
        <AppText variant="captionBold" style={styles.label}>
          {t('independence.emergency')}
        </AppText>
      </Touchable>
      <EmergencyCallDialog
        number="122"
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.background,
  },
  control: {
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
  },
  disclaimer: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
