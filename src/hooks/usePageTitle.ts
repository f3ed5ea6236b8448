import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the calling screen's title, which the browser shows in its tab and history. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
