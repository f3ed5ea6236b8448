import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { TagProps } from '@/components/ui/Tag';
import { TagList } from '@/components/ui/TagList';
import type { Department } from '@/services/api';
import { createThemedStyles, SPACING } from '@/theme';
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
  const styles = useStyles();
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
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  link: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
