import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from '@/components/ui/ToastProvider';

/** Opens a URL in the app that handles it, or reports that the device has none. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('common.openUrlFailed') }));
  };
}
