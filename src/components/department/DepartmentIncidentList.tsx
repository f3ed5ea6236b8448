import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FeedBanner } from '@/components/feed/FeedBanner';
import { IncidentRow } from '@/components/incident/IncidentRow';
import { ListGroupHeader } from '@/components/ui/ListGroupHeader';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useToday } from '@/hooks/useClock';
import type { DepartmentResult } from '@/hooks/useDepartment';
import { useDepartmentFeed } from '@/hooks/useDepartmentFeed';
import { useOpenIncident } from '@/hooks/useOpenIncident';
import type { Department } from '@/services/api';
import { SPACING } from '@/theme';
import { combineFeedStatus } from '@/utils/feedStatus';
import { IncidentListFooter } from './IncidentListFooter';

interface DepartmentIncidentListProps {
  department: Department;
  result: DepartmentResult;
  /** Scrolls with the list. */
  header?: ReactNode;
}

/** Until its own response arrives, lists the department's active incidents from the snapshot. */
export function DepartmentIncidentList({
  department,
  result,
  header,
}: DepartmentIncidentListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const openIncident = useOpenIncident();
  const feed = useDepartmentFeed(department);
  const status = combineFeedStatus(feed.status, result.hasRequestFailed);
  const activeTag = status === 'current' ? 'current' : 'stale';
  const incidents = result.incidents ?? feed.incidents;
  const hasData = result.incidents !== undefined || incidents.length > 0;
  const count = result.incidents?.length;

  return (
    <FlatList
      data={incidents}
      renderItem={({ item }) => (
        <IncidentRow incident={item} today={today} activeTag={activeTag} onPress={openIncident} />
      )}
      ListHeaderComponent={
        <>
          {header}
          {hasData && status !== 'current' && (
            <FeedBanner status={status} lastOkAt={feed.lastOkAt} style={styles.banner} />
          )}
          <ListGroupHeader
            title={t('departments.recentIncidents')}
            detail={count ? t('incident.count', { count }) : undefined}
          />
        </>
      }
      ListFooterComponent={<IncidentListFooter result={result} feed={feed} />}
      refreshControl={<PullToRefresh onRefresh={result.refresh} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xxl }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
