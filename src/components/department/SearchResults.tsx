import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupHeader } from '@/components/ui/ListGroupHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import { useDepartmentSearch } from '@/hooks/useDepartmentSearch';
import { SPACING } from '@/theme';
import { DepartmentGrid } from './DepartmentGrid';
import { DepartmentRow } from './DepartmentRow';

export function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const { result, isPending, refresh } = useDepartmentSearch(query);
  const count = result?.departments.length ?? 0;

  function formatSummary(): string {
    if (isPending) return t('common.loading');
    if (!result) return t('feed.noConnection');
    return t(result.hasMore ? 'departments.moreThan' : 'departments.resultCount', { count });
  }

  function renderResults(): ReactNode {
    if (!result) return isPending ? <ListSkeleton /> : <LoadError onRetry={refresh} />;
    if (count === 0) return <EmptyState icon={SearchX} message={t('departments.noResults')} />;
    return <DepartmentGrid departments={result.departments} RowComponent={DepartmentRow} />;
  }

  return (
    <View testID="search-results">
      <View aria-live="polite">
        <ListGroupHeader title={t('departments.results')} detail={formatSummary()} />
      </View>
      {renderResults()}
      {result?.hasMore && (
        <AppText variant="small" color="secondaryText" style={styles.note}>
          {t('departments.moreResults', { count })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.xl, textAlign: 'center' } });
