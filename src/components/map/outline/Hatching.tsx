import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';
import type { AreaColors } from '@/theme/mapColors';
import type { Shape } from '@/utils/map/geography';
import { intersectsBounds, type Bounds } from '@/utils/map/geometry';
import { createHatchPath } from '@/utils/map/svgPaths';
import { ShapePath } from './ShapePath';

/** Horizontal distance between lines, in pixels. */
const LINE_SPACING = { diagonal: 7, cross: 10 };

interface HatchingProps {
  testID: string;
  shape: Shape;
  hatch: AreaColors['hatch'];
  drawingBounds: Bounds;
  resolution: number;
}

/** Clipped lines, because Android rasterizes an SVG pattern in map units, which blurs it. */
export function Hatching({
  testID,
  shape,
  hatch,
  drawingBounds,
  resolution,
}: HatchingProps): ReactNode {
  const clipPathId = useId();
  if (!hatch || !intersectsBounds(shape.bounds, drawingBounds)) return null;
  return (
    <>
      <Defs>
        <ClipPath id={clipPathId}>
          <ShapePath shape={shape} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <Path
        testID={testID}
        d={createHatchPath(drawingBounds, LINE_SPACING[hatch.pattern] * resolution, hatch.pattern)}
        fill="none"
        stroke={hatch.color}
        clipPath={`url(#${clipPathId})`}
        clipRule="evenodd"
      />
    </>
  );
}
