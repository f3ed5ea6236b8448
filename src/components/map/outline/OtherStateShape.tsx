import type { ReactNode } from 'react';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { isCoveredState, listDistricts, type StateShape } from '@/utils/map/geography';
import { intersectsBounds, type Bounds } from '@/utils/map/geometry';
import { DETAIL_RESOLUTION } from '@/utils/map/labelRequests';
import { Hatching } from './Hatching';
import { ShapePath } from './ShapePath';

interface OtherStateShapeProps {
  shape: StateShape;
  drawingBounds: Bounds;
  resolution: number;
}

/** A state beside the selected one: hatched if it is not covered, else with districts up close. */
export function OtherStateShape({ shape, ...drawing }: OtherStateShapeProps): ReactNode {
  const { fill, outline, hatchColor } = useMapPalette().otherState;
  const { code, bounds } = shape;
  const showsDistricts =
    drawing.resolution < DETAIL_RESOLUTION && intersectsBounds(bounds, drawing.drawingBounds);
  const districts = showsDistricts && isCoveredState(code) ? listDistricts(code) : [];
  return (
    <>
      <ShapePath testID={`state-${code}`} shape={shape} fill={fill} stroke={outline} />
      {districts.map((district) => (
        <ShapePath key={district.id} shape={district} fill="none" stroke={outline} />
      ))}
      {!isCoveredState(code) && (
        <Hatching
          testID={`hatching-${code}`}
          shape={shape}
          hatch={{ color: hatchColor, pattern: 'diagonal' }}
          {...drawing}
        />
      )}
    </>
  );
}
