import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { Department } from '@/services/api';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { DepartmentLink } from './DepartmentLink';
import { useActivityTag } from './useActivityTag';

export const FavoriteChip = memo(function FavoriteChip({
  department,
}: {
  department: Department;
}): ReactNode {
  const styles = useStyles();
  const activityTag = useActivityTag(department);
  return (
    <DepartmentLink testID="favorite-chip" departmentId={department.id} style={styles.chip}>
      <Icon icon={Star} size={16} color="favorite" isFilled />
      <AppText variant="label" style={styles.name}>
        {department.name}
      </AppText>
      {activityTag && <Tag {...activityTag} />}
    </DepartmentLink>
  );
});

const useStyles = createThemedStyles((palette) => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 9,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  name: { paddingHorizontal: 6 },
}));
