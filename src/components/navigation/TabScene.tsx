import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In the browser an inactive tab stays behind the active one, within the keyboard's reach. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
