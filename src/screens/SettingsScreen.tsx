import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppVersion } from '@/components/about/AppVersion';
import { InformationLinks } from '@/components/about/InformationLinks';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { Screen } from '@/components/navigation/Screen';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { PageColumns } from '@/components/ui/PageColumns';
import { ScrollPage } from '@/components/ui/ScrollPage';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScrollPage>
        <LinkIntroduction />
        <PageColumns>
          <>
            <AppearanceSettings />
            <NotificationSettings />
          </>
          <>
            <InformationLinks />
            <AppVersion />
          </>
        </PageColumns>
      </ScrollPage>
    </Screen>
  );
}
