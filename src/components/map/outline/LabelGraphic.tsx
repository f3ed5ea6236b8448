import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { FONT_FAMILY } from '@/theme';
import { expandBounds, getSize } from '@/utils/map/geometry';
import type { MapLabel } from '@/utils/map/labelLayout';
import { LABEL_LINE_HEIGHT } from '@/utils/map/labelText';

const HALO_WIDTH = 3;
/** Room for the halo and for an error in the estimated text size. */
const PADDING = 8;
const BOX_PADDING = 1.5;
const BOX_RADIUS = 5;
const DOT_SIZE = 5;
/** From the top of a line to its baseline, in em. */
const BASELINE = 0.92;

/** Expects a parent that centers its children on the label's anchor. */
export function LabelGraphic({ label }: { label: MapLabel }): ReactNode {
  const { text, color, haloColor, offset } = label;
  const size = getSize(expandBounds(label.screenBounds, PADDING));
  const boxSize = getSize(expandBounds(label.screenBounds, BOX_PADDING));
  const boxInset = PADDING - BOX_PADDING;
  const renderLines = (paint: { fill: string; stroke?: string }): ReactNode =>
    text.lines.map((line, index) => (
      <Text
        key={line}
        x={size.width / 2}
        y={PADDING + (index * LABEL_LINE_HEIGHT + BASELINE) * text.fontSize}
        textAnchor="middle"
        fontFamily={text.isBold ? FONT_FAMILY.bold : FONT_FAMILY.regular}
        fontSize={text.fontSize}
        {...paint}
      >
        {line}
      </Text>
    ));
  return (
    <>
      {label.hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      <View
        aria-hidden
        testID={`map-label-${label.id}`}
        style={[
          styles.text,
          size,
          { transform: [{ translateX: offset.x }, { translateY: offset.y }] },
        ]}
      >
        <Svg {...size} strokeWidth={HALO_WIDTH} strokeLinejoin="round">
          {label.hasBox ? (
            <Rect x={boxInset} y={boxInset} {...boxSize} rx={BOX_RADIUS} fill={haloColor} />
          ) : (
            renderLines({ fill: haloColor, stroke: haloColor })
          )}
          {renderLines({ fill: color })}
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  text: { position: 'absolute' },
});
