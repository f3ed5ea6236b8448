import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** The independence statement for new users. Once dismissed, it renders nothing. */
export function IntroductionCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector((state) => state.settings.isIntroductionDismissed);
  if (isDismissed) return null;
  return (
    <View style={[styles.card, style]}>
      <AppText variant="caption" style={styles.text}>
        {t('independence.introduction')}
      </AppText>
      <IconButton
        icon={X}
        color="accent"
        label={t('independence.dismissIntroduction')}
        onPress={() => dispatch(updateSettings({ isIntroductionDismissed: true }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentContainer,
  },
  text: { flex: 1, paddingVertical: 10, lineHeight: 17 },
}));
