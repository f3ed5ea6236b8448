import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import mark from '@/assets/brand/mark.json';

const { tile, colors } = mark;
const MARK_OFFSET = (tile.size - mark.size) / 2;

/** The app icon: a map pin that is also a flame and an eye. Hidden from screen readers. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${tile.size} ${tile.size}`}>
        <Rect
          width={tile.size}
          height={tile.size}
          rx={tile.cornerRadius}
          fill={colors.background}
        />
        <G transform={`translate(${MARK_OFFSET} ${MARK_OFFSET})`}>
          <Path d={mark.flamePath} fill={colors.flame} fillRule="evenodd" />
          <Path d={mark.highlightPath} fill={colors.highlight} />
        </G>
      </Svg>
    </View>
  );
}
