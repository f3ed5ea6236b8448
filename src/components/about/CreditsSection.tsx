import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import geoOrigin from '@/assets/geo/origin.json';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { Section } from '@/components/ui/Section';

interface Credit {
  subject: 'geography' | 'font' | 'icons';
  name: string;
  license: string;
  url: string;
}

const CREDITS: Credit[] = [
  ...geoOrigin.credits.map((credit): Credit => ({ subject: 'geography', ...credit })),
  {
    subject: 'font',
    name: 'Montserrat',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/JulietaUla/Montserrat',
  },
  { subject: 'icons', name: 'Lucide', license: 'ISC', url: 'https://lucide.dev/license' },
];

export function CreditsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('about.credits.title')}>
      <Card>
        {CREDITS.map(({ subject, name, license, url }) => (
          <ExternalCardLink
            key={name}
            label={name}
            description={t(`about.credits.${subject}`, { license })}
            url={url}
          />
        ))}
      </Card>
      <AppText variant="caption" color="secondaryText">
        {t(geoOrigin.isApproximate ? 'about.credits.approximate' : 'about.credits.simplified')}
      </AppText>
    </Section>
  );
}
