import { memo, useMemo, type ReactNode } from 'react';
import { Polygon } from 'react-native-maps';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import {
  getGoogleDistrictColors,
  getGoogleStateColors,
  type PolygonColors,
} from '@/theme/mapColors';
import { isCoveredState, listOtherStates, type Shape } from '@/utils/map/geography';
import { unprojectPoint } from '@/utils/map/projection';
import type { IncidentMapProps } from '../incidentMapProps';

const STROKE_WIDTH = 1;
const SELECTION_STROKE_WIDTH = 4;

interface ShapePolygonsProps extends PolygonColors {
  testID: string;
  shape: Shape;
  strokeWidth: number;
  onPress: () => void;
}

/** One polygon per part of the shape. Without its holes, a district would cover the city in it. */
function ShapePolygons({ shape, ...polygonProps }: ShapePolygonsProps): ReactNode {
  const parts = useMemo(
    () =>
      shape.polygons.map((rings) => {
        const [coordinates = [], ...holes] = rings.map((ring) => ring.map(unprojectPoint));
        return { coordinates, holes };
      }),
    [shape],
  );
  return parts.map((part, index) => <Polygon key={index} tappable {...part} {...polygonProps} />);
}

export const GooglePolygons = memo(function GooglePolygons({
  content: { stateCode, status, districts },
  selectedDistrictId,
  onDistrictPress,
  onOutsidePress,
}: Pick<
  IncidentMapProps,
  'content' | 'selectedDistrictId' | 'onDistrictPress' | 'onOutsidePress'
>): ReactNode {
  const palette = useMapPalette();
  const selection = { strokeColor: palette.selection, strokeWidth: SELECTION_STROKE_WIDTH };
  return (
    <>
      {listOtherStates(stateCode).map((shape) => (
        <ShapePolygons
          key={shape.code}
          testID={`state-${shape.code}`}
          shape={shape}
          strokeWidth={STROKE_WIDTH}
          {...getGoogleStateColors(palette, isCoveredState(shape.code))}
          onPress={() => onOutsidePress(shape.code)}
        />
      ))}
      {districts.map(({ district, level }) => (
        <ShapePolygons
          key={district.id}
          testID={`district-${district.id}`}
          shape={district}
          strokeWidth={STROKE_WIDTH}
          {...getGoogleDistrictColors(palette, level, status)}
          {...(district.id === selectedDistrictId && selection)}
          onPress={() => onDistrictPress(district.id)}
        />
      ))}
    </>
  );
});
