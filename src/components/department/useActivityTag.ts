import { useTranslation } from 'react-i18next';
import type { TagProps } from '@/components/ui/Tag';
import { useDepartmentFeed } from '@/hooks/useDepartmentFeed';
import type { Department } from '@/services/api';
import { getActivityTag } from './departmentLabels';

export function useActivityTag(department: Department): TagProps | null {
  const { t } = useTranslation();
  const { incidents, status } = useDepartmentFeed(department);
  return getActivityTag(t, incidents, status === 'current');
}
