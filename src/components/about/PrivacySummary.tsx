import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardNote } from './CardNote';

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation();
  const notes = t('about.privacy.summary', { returnObjects: true });
  return (
    <Card>
      <CardNote icon={Lock} {...notes.account} />
      <CardNote icon={LocateFixed} {...notes.position} />
      <CardNote icon={Globe} {...notes.providers} />
    </Card>
  );
}
