import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles, RADIUS } from '@/theme';

/** A pill marks the focused tab, so that the selection does not rest on color alone. */
export function TabIcon({ icon, isFocused }: { icon: LucideIcon; isFocused: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={isFocused && styles.pill}>
      <Icon icon={icon} size={22} color={isFocused ? 'activeTab' : 'icon'} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.activeTabContainer,
  },
}));
