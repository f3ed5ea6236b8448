import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSwitchOn } from '@/components/notifications/useNotificationSwitch';
import type { Department } from '@/services/api';
import { DepartmentRow } from './DepartmentRow';
import { useActivityTag } from './useActivityTag';

export const FavoriteRow = memo(function FavoriteRow({
  department,
}: {
  department: Department;
}): ReactNode {
  const { t } = useTranslation();
  const activityTag = useActivityTag(department);
  const isNotifyOn = useIsSwitchOn(department.id);
  const tags = [activityTag, isNotifyOn ? { label: t('departments.notifyOn'), icon: Bell } : null];
  return <DepartmentRow department={department} tags={tags.filter((tag) => tag !== null)} />;
});
