import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/brand/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { api } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, SPACING } from '@/theme';

interface ErrorScreenProps {
  onRetry: () => void;
  onOpenMap: () => void;
}

/** Shown by the error boundary, outside the navigator. */
export function ErrorScreen({ onRetry, onOpenMap }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastStateCode = useAppSelector((state) => state.settings.lastStateCode);
  // A map that fails on its snapshot never requests a new one and would fail at every launch.
  api.useGetStateIncidentsQuery({ code: lastStateCode });
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark size={72} />
        <AppText role="heading" variant="title" style={[styles.text, styles.spaced]}>
          {t('about.error.title')}
        </AppText>
        <AppText role="alert" color="secondaryText" style={styles.text}>
          {t('about.error.message')}
        </AppText>
        <View style={styles.actions}>
          <Button variant="filled" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
          <Button label={t('common.openMap')} onPress={onOpenMap} />
        </View>
        <AppText variant="small" color="secondaryText" style={[styles.text, styles.spaced]}>
          {t('about.error.emergency')}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.md },
  spaced: { marginTop: SPACING.md },
}));
