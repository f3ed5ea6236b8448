import { memo, type ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { getDistrictColors } from '@/theme/mapColors';
import type { Camera } from '@/utils/map/camera';
import { listOtherStates, STATE_SHAPES, type Shape } from '@/utils/map/geography';
import type { Size } from '@/utils/map/geometry';
import type { MapContent } from '@/utils/map/mapContent';
import { getDrawingBounds } from '@/utils/map/overscan';
import { formatViewBox } from '@/utils/map/svgPaths';
import { Hatching } from './Hatching';
import { OtherStateShape } from './OtherStateShape';
import { ShapePath } from './ShapePath';

const SELECTION_STROKE_WIDTH = 2.5;

interface MapShapesProps extends Size {
  content: MapContent;
  camera: Camera;
  selectedDistrictId: string | null;
}

/** A line on a wider one of the opposite color, so that it stands out on every fill. */
function SelectionOutline({ shape, resolution }: { shape: Shape; resolution: number }): ReactNode {
  const { districtGap, selection } = useMapPalette();
  const width = SELECTION_STROKE_WIDTH * resolution;
  return (
    <G testID="selected-district">
      <ShapePath shape={shape} fill="none" stroke={districtGap} strokeWidth={2.5 * width} />
      <ShapePath shape={shape} fill="none" stroke={selection} strokeWidth={width} />
    </G>
  );
}

/** States and districts as one SVG, centered on `camera`. */
export const MapShapes = memo(function MapShapes({
  content: { stateCode, status, districts },
  camera,
  selectedDistrictId,
  ...size
}: MapShapesProps): ReactNode {
  const palette = useMapPalette();
  const { resolution } = camera;
  const drawingBounds = getDrawingBounds(camera, size);
  const drawing = { drawingBounds, resolution };
  const { hatch } = getDistrictColors(palette, 'unknown', status);
  const selected = districts.find(({ district }) => district.id === selectedDistrictId);
  const coloredDistricts = districts
    .map(({ district, level }) => ({ district, ...getDistrictColors(palette, level, status) }))
    // An outline must be drawn over the gap around its neighbors.
    .sort((first, second) => Number('outline' in first) - Number('outline' in second));

  return (
    <Svg
      testID="map-drawing"
      {...size}
      viewBox={formatViewBox(drawingBounds)}
      strokeWidth={resolution}
      strokeLinejoin="round"
    >
      {listOtherStates(stateCode).map((shape) => (
        <OtherStateShape key={shape.code} shape={shape} {...drawing} />
      ))}
      {coloredDistricts.map(({ district, fill, outline }) => (
        <ShapePath
          key={district.id}
          testID={`district-${district.id}`}
          shape={district}
          fill={fill}
          stroke={outline ?? palette.districtGap}
        />
      ))}
      {districts
        .filter(({ level }) => level === 'omitted')
        .map(({ district }) => (
          <Hatching
            key={district.id}
            testID={`hatching-${district.id}`}
            shape={district}
            hatch={hatch}
            {...drawing}
          />
        ))}
      {status !== 'current' && (
        <Hatching
          testID={`hatching-${stateCode}`}
          shape={STATE_SHAPES[stateCode]}
          hatch={hatch}
          {...drawing}
        />
      )}
      <ShapePath shape={STATE_SHAPES[stateCode]} fill="none" stroke={palette.stateOutline} />
      {selected && <SelectionOutline shape={selected.district} resolution={resolution} />}
    </Svg>
  );
});
