import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { Department } from '@/services/api';

interface DepartmentGridProps {
  departments: Department[];
  RowComponent: ComponentType<{ department: Department }>;
}

/** One or two columns. Not virtualized: favorites and search results are both limited to 50. */
export function DepartmentGrid({ departments, RowComponent }: DepartmentGridProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <View style={isWideLayout && styles.grid}>
      {departments.map((department) => (
        <View key={department.id} style={isWideLayout && styles.cell}>
          <RowComponent department={department} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { width: '49%' },
});
