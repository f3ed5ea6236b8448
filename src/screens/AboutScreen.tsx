import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutHeader } from '@/components/about/AboutHeader';
import { AppVersion } from '@/components/about/AppVersion';
import { CreditsSection } from '@/components/about/CreditsSection';
import { EmergencySection } from '@/components/about/EmergencySection';
import { EssentialsSection } from '@/components/about/EssentialsSection';
import { InformationLinks } from '@/components/about/InformationLinks';
import { Screen } from '@/components/navigation/Screen';
import { PageColumns } from '@/components/ui/PageColumns';
import { ScrollPage } from '@/components/ui/ScrollPage';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <ScrollPage>
        <PageColumns>
          <>
            <AboutHeader />
            <EssentialsSection />
          </>
          <>
            <EmergencySection />
            <InformationLinks />
            <CreditsSection />
            <AppVersion />
          </>
        </PageColumns>
      </ScrollPage>
    </Screen>
  );
}
