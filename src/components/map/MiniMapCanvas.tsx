import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import type { Incident } from '@/services/api';
import { SPACING, useAppTheme } from '@/theme';
import { getVisibleBounds, toScreenPoint } from '@/utils/map/camera';
import { listDistricts, listOtherStates } from '@/utils/map/geography';
import type { Point, Size } from '@/utils/map/geometry';
import { layoutMiniMap } from '@/utils/map/miniMapLayout';
import { formatViewBox } from '@/utils/map/svgPaths';
import { LabelGraphic } from './outline/LabelGraphic';
import { IncidentSymbol } from './outline/markerSymbols';
import { ShapePath } from './outline/ShapePath';
import { MapCredit } from './overlays/MapCredit';

const HIGHLIGHT_OPACITY = 0.22;

interface MiniMapCanvasProps {
  incident: Incident;
  size: Size;
}

export const MiniMapCanvas = memo(function MiniMapCanvas({
  incident,
  size,
}: MiniMapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const highlightColor = useAppTheme().palette.active;
  const { camera, viewport, point, district, areaRadius, labels } = layoutMiniMap(
    t,
    incident,
    size,
    palette,
  );
  const strokeWidth = 1.5 * camera.resolution;
  const highlight = {
    fill: highlightColor,
    fillOpacity: HIGHLIGHT_OPACITY,
    stroke: highlightColor,
  };

  function renderAt(anchor: Point, key: string, content: ReactNode): ReactNode {
    const { x, y } = toScreenPoint(anchor, camera, size);
    return (
      <View key={key} style={[styles.anchor, { left: x, top: y }]}>
        {content}
      </View>
    );
  }

  return (
    <>
      <View aria-hidden>
        <Svg
          {...size}
          viewBox={formatViewBox(getVisibleBounds(camera, viewport))}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        >
          {listOtherStates(incident.stateCode).map((shape) => (
            <ShapePath
              key={shape.code}
              shape={shape}
              fill={palette.otherState.fill}
              stroke={palette.otherState.outline}
            />
          ))}
          {listDistricts(incident.stateCode).map((shape) => (
            <ShapePath
              key={shape.id}
              shape={shape}
              fill={palette.none.fill}
              stroke={palette.districtGap}
            />
          ))}
          {point && areaRadius !== null && (
            <Circle
              testID="approximate-area"
              cx={point.x}
              cy={point.y}
              r={areaRadius}
              {...highlight}
            />
          )}
          {!point && district && (
            <ShapePath
              testID={`highlighted-district-${district.id}`}
              shape={district}
              {...highlight}
            />
          )}
        </Svg>
        {labels.map((label) => renderAt(label.anchor, label.id, <LabelGraphic label={label} />))}
        {point &&
          areaRadius === null &&
          renderAt(point, incident.id, <IncidentSymbol type={incident.type} />)}
      </View>
      <MapCredit style={styles.credit} />
    </>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  credit: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
});
