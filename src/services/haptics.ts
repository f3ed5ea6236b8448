import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  if (Platform.OS === 'web') return;
  // The call rejects on devices without a vibration motor.
  selectionAsync().catch(() => undefined);
}
