import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDepartmentLocation } from '@/components/department/departmentLabels';
import { CardLink } from '@/components/ui/CardLink';
import { api, type DepartmentReference } from '@/services/api';
import { selectFavorite } from '@/store/favorites';
import { useAppSelector } from '@/store/hooks';

interface DispatchedDepartmentRowProps {
  department: DepartmentReference;
  /** Another department of the incident has the same name. */
  isNameAmbiguous: boolean;
}

export function DispatchedDepartmentRow({
  department: { id, name },
  isNameAmbiguous,
}: DispatchedDepartmentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFavorite = useAppSelector((state) => selectFavorite(state, id) !== undefined);
  // An incident carries only the names of its departments.
  const { currentData } = api.useGetDepartmentIncidentsQuery({ id }, { skip: !isNameAmbiguous });

  function formatDescription(): string | undefined {
    if (currentData) return formatDepartmentLocation(t, currentData.department);
    return isFavorite ? t('departments.favorite') : undefined;
  }

  return (
    <CardLink
      icon={isFavorite ? Star : Warehouse}
      label={name}
      description={formatDescription()}
      onPress={() => navigation.navigate('Department', { departmentId: id })}
    />
  );
}
