import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { getDistrictColors } from '@/theme/mapColors';
import type { Camera } from '@/utils/map/camera';
import { listOtherStates } from '@/utils/map/geography';
import { getCenter, type Size } from '@/utils/map/geometry';
import type { MapContent } from '@/utils/map/mapContent';
import { getDrawingBounds } from '@/utils/map/overscan';
import { AUSTRIA_BOUNDS } from '@/utils/map/projection';
import { formatViewBox } from '@/utils/map/svgPaths';
import { ShapePath } from './ShapePath';

// Together they cover all of Austria.
export const COARSE_CAMERA: Camera = { ...getCenter(AUSTRIA_BOUNDS), resolution: 12 };
export const COARSE_SIZE: Size = { width: 650, height: 340 };

/** In map units: about one pixel at the zoom levels at which this drawing shows. */
const STROKE_WIDTH = 3;

/** Fills what a gesture reveals beyond the detailed drawing, until that is drawn again. */
export const CoarseShapes = memo(function CoarseShapes({
  content: { stateCode, status, districts },
}: {
  content: MapContent;
}): ReactNode {
  const palette = useMapPalette();
  const areas = [
    ...listOtherStates(stateCode).map((shape) => ({
      key: shape.code,
      shape,
      ...palette.otherState,
    })),
    ...districts.map(({ district, level }) => ({
      key: district.id,
      shape: district,
      ...getDistrictColors(palette, level, status),
    })),
  ];
  return (
    <Svg
      {...COARSE_SIZE}
      viewBox={formatViewBox(getDrawingBounds(COARSE_CAMERA, COARSE_SIZE))}
      strokeWidth={STROKE_WIDTH}
    >
      {areas.map(({ key, shape, fill, outline = palette.districtGap }) => (
        <ShapePath key={key} shape={shape} fill={fill} stroke={outline} />
      ))}
    </Svg>
  );
});
