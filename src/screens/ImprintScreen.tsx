import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';

export function ImprintScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
