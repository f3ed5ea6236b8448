import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '@/theme';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return <ActivityIndicator color={palette.icon} aria-label={t('common.loading')} />;
}
