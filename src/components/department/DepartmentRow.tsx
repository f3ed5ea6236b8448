import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowDivider } from '@/components/ui/RowDivider';
import type { TagProps } from '@/components/ui/Tag';
import { TagList } from '@/components/ui/TagList';
import type { Department } from '@/services/api';
import { SPACING } from '@/theme';
import { formatDepartmentLocation } from './departmentLabels';
import { DepartmentLink } from './DepartmentLink';
import { FavoriteButton } from './FavoriteButton';

interface DepartmentRowProps {
  department: Department;
  tags?: TagProps[];
}

export const DepartmentRow = memo(function DepartmentRow({
  department,
  tags = [],
}: DepartmentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <DepartmentLink testID="department-row" departmentId={department.id} style={styles.link}>
        <AppText variant="heading">{department.name}</AppText>
        <AppText variant="small" color="secondaryText">
          {formatDepartmentLocation(t, department)}
        </AppText>
        <TagList tags={tags} />
      </DepartmentLink>
      <FavoriteButton department={department} />
      <RowDivider />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  link: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
