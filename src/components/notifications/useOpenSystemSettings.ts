import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useShowToast } from '@/components/ui/ToastProvider';

/** Null in the browser, which cannot open the system settings. */
export function useOpenSystemSettings(): (() => void) | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  if (Platform.OS === 'web') return null;
  return () => {
    Linking.openSettings().catch(() => showToast({ message: t('common.openUrlFailed') }));
  };
}
