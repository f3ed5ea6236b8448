import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { CardLink, type CardLinkProps } from './CardLink';
import { Icon } from './Icon';

/** A row of a `Card` that opens `url` outside the app. */
export function ExternalCardLink({
  url,
  ...linkProps
}: CardLinkProps & { url: string }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <CardLink
      role="link"
      accessory={<Icon icon={ExternalLink} size={18} />}
      onPress={() => openUrl(url)}
      {...linkProps}
    />
  );
}
