import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import type { Settings } from '@/store/settings';
import {
  createThemedStyles,
  DARK_PALETTE,
  INCIDENT_TYPE_COLORS,
  LIGHT_PALETTE,
  RADIUS,
  type Palette,
} from '@/theme';

const WIDTH = 68;
const HEIGHT = 48;
const ROWS = [
  { y: 9, titleWidth: 34, badgeColor: INCIDENT_TYPE_COLORS.fire.fill },
  { y: 27, titleWidth: 32, badgeColor: INCIDENT_TYPE_COLORS.technical.fill },
];

function MiniatureList({ palette }: { palette: Palette }): ReactNode {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={palette.background} />
      {ROWS.map(({ y, titleWidth, badgeColor }) => (
        <G key={y}>
          <Rect x={8} y={y + 1} width={titleWidth} height={4} rx={2} fill={palette.text} />
          <Rect x={8} y={y + 8} width={20} height={3} rx={1.5} fill={palette.outline} />
          <Rect x={48} y={y} width={12} height={12} rx={3} fill={badgeColor} />
        </G>
      ))}
    </Svg>
  );
}

/** A miniature incident list in the theme's colors. `system` is half light and half dark. */
export function ThemePreview({ theme }: Pick<Settings, 'theme'>): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <MiniatureList palette={theme === 'light' ? LIGHT_PALETTE : DARK_PALETTE} />
      {theme === 'system' && (
        <View style={styles.leftHalf}>
          <MiniatureList palette={LIGHT_PALETTE} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  leftHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
}));
