import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BUILD_CONFIG } from '@/constants/buildConfig';

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {t('about.version', { version: BUILD_CONFIG.version })}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
