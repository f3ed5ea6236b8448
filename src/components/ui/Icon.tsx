import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme, type ColorName } from '@/theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`: the package index bundles every icon. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'icon', isFilled }: IconProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} fill={isFilled ? palette[color] : 'none'} />
    </View>
  );
}
