import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { NotFoundMessage } from '@/components/navigation/NotFoundMessage';
import { Screen } from '@/components/navigation/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} pageTitle={t('common.notFound.title')}>
      <ScrollPage>
        <LinkIntroduction />
        <NotFoundMessage
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        />
      </ScrollPage>
    </Screen>
  );
}
