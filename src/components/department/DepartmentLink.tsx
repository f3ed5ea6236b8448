import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

export function DepartmentLink({
  departmentId,
  ...touchableProps
}: TouchableProps & { departmentId: string }): ReactNode {
  const navigation = useNavigation();

  function openDepartment(): void {
    Keyboard.dismiss();
    navigation.navigate('Department', { departmentId });
  }

  return <Touchable {...touchableProps} onPress={openDepartment} />;
}
