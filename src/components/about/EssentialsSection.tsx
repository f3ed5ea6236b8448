import Bell from 'lucide-react-native/icons/bell';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { CardNote } from './CardNote';

/** What the app is and what it is not. */
export function EssentialsSection(): ReactNode {
  const { t } = useTranslation();
  const texts = t('about.essentials', { returnObjects: true });
  return (
    <Section title={texts.title}>
      <Card>
        <CardNote icon={MapIcon} {...texts.purpose} />
        <CardNote icon={Clock} {...texts.accuracy} />
        <CardNote icon={CircleDashed} {...texts.emptyMap} />
        <CardNote icon={Bell} {...texts.notifications} />
      </Card>
    </Section>
  );
}
