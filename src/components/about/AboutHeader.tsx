import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/brand/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/theme';

/** The brand and the independence statement. */
export function AboutHeader(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.group}>
      <View style={[styles.group, !hasLargeText && styles.row]}>
        <BrandMark size={68} />
        <View style={styles.name}>
          <AppText variant="display">{t('common.appName')}</AppText>
          <AppText variant="small" color="secondaryText">
            {t('about.banner.label')}
          </AppText>
        </View>
      </View>
      <AppText>{t('independence.statement')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
