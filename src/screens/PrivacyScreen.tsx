import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OperatorImprint } from '@/components/about/OperatorImprint';
import { PrivacySummary } from '@/components/about/PrivacySummary';
import { TextSection } from '@/components/about/TextSection';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { PageColumns } from '@/components/ui/PageColumns';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Tag } from '@/components/ui/Tag';
import { BUILD_CONFIG } from '@/constants/buildConfig';

/** The stores link to this screen in the browser version, so it describes every platform. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { title, sections, currentMap, links } = t('about.privacy', { returnObjects: true });
  return (
    <Screen title={title}>
      <ScrollPage>
        <LinkIntroduction />
        <PageColumns>
          <>
            <PrivacySummary />
            <TextSection {...sections.device} />
            <TextSection {...sections.requests} />
            <TextSection {...sections.position} />
            <TextSection {...sections.notifications} />
          </>
          <>
            <TextSection {...sections.map}>
              <Tag label={BUILD_CONFIG.hasGoogleMapsKey ? currentMap.google : currentMap.outline} />
            </TextSection>
            <TextSection {...sections.providers}>
              <Card>
                <ExternalCardLink label={links.google} url="https://policies.google.com/privacy" />
                <ExternalCardLink label={links.apple} url="https://www.apple.com/legal/privacy/" />
              </Card>
            </TextSection>
            <TextSection {...sections.incidents} />
            <TextSection {...sections.rights}>
              <Card>
                <ExternalCardLink label={links.authority} url="https://www.dsb.gv.at/" />
              </Card>
            </TextSection>
            <TextSection {...sections.controller}>
              <OperatorImprint />
            </TextSection>
          </>
        </PageColumns>
      </ScrollPage>
    </Screen>
  );
}
