import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DepartmentDetail } from '@/components/department/DepartmentDetail';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { NotFoundMessage } from '@/components/navigation/NotFoundMessage';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Screen } from '@/components/navigation/Screen';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { ShareButton } from '@/components/ui/ShareButton';
import { useDepartment } from '@/hooks/useDepartment';

export function DepartmentScreen({ route }: RootScreenProps<'Department'>): ReactNode {
  const { t } = useTranslation();
  const result = useDepartment(route.params.departmentId);
  const { department } = result;

  function renderPlaceholder(): ReactNode {
    if (result.isNotFound) {
      return (
        <NotFoundMessage
          title={t('departments.notFound')}
          message={t('departments.notFoundMessage')}
        />
      );
    }
    return result.hasRequestFailed ? <LoadError onRetry={result.refresh} /> : <DetailSkeleton />;
  }

  const shareButton = department && (
    <ShareButton
      summary={t('departments.shareSummary', {
        name: department.name,
        state: t(`common.states.${department.stateCode}`),
      })}
      path={`/department/${encodeURIComponent(department.id)}`}
    />
  );

  return (
    <Screen
      title={t('departments.pageTitle')}
      pageTitle={department?.name}
      actions={shareButton}
      onRefresh={department && result.refresh}
    >
      {department ? (
        <DepartmentDetail key={department.id} department={department} result={result} />
      ) : (
        <ScrollPage>
          <LinkIntroduction />
          {renderPlaceholder()}
        </ScrollPage>
      )}
    </Screen>
  );
}
