import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '@/services/services';
import { shareLink } from '@/services/shareLink';
import { IconButton, type IconButtonProps } from './IconButton';
import { useShowToast } from './ToastProvider';

interface ShareButtonProps extends Pick<IconButtonProps, 'style'> {
  summary: string;
  /** Path on the public web origin, such as `/state/NO`. */
  path: string;
}

export function ShareButton({ summary, path, style }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const url = `${useServices().publicUrl}${path}`;

  async function handlePress(): Promise<void> {
    try {
      const result = await shareLink(`${summary}\n${t('independence.unofficialOverview')}`, url);
      if (result === 'copied') showToast({ message: t('share.linkCopied') });
    } catch {
      showToast({ message: t('share.failed', { url }) });
    }
  }

  return (
    <IconButton
      icon={Platform.OS === 'ios' ? Share : Share2}
      label={t('share.action')}
      style={style}
      onPress={handlePress}
    />
  );
}
