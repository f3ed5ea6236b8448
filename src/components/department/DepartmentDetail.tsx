import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DepartmentResult } from '@/hooks/useDepartment';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { Department } from '@/services/api';
import { CENTERED_CONTENT, SPACING } from '@/theme';
import { DepartmentIncidentList } from './DepartmentIncidentList';
import { DepartmentSummary } from './DepartmentSummary';

interface DepartmentDetailProps {
  department: Department;
  result: DepartmentResult;
}

export function DepartmentDetail(props: DepartmentDetailProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  const summary = <DepartmentSummary department={props.department} />;
  if (!isWideLayout) return <DepartmentIncidentList {...props} header={summary} />;
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.summaryColumn}>{summary}</ScrollView>
      <View style={styles.listColumn}>
        <DepartmentIncidentList {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { ...CENTERED_CONTENT, flex: 1, flexDirection: 'row', gap: SPACING.lg },
  summaryColumn: { width: 420, flexGrow: 0 },
  listColumn: { flex: 1, paddingTop: SPACING.sm },
});
