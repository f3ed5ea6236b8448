import { memo, useMemo, type ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import type { Shape } from '@/utils/map/geography';
import { createShapePath } from '@/utils/map/svgPaths';

/** Its coordinates are map units and its stroke width is inherited, so no camera affects it. */
export const ShapePath = memo(function ShapePath({
  shape,
  ...pathProps
}: PathProps & { shape: Shape }): ReactNode {
  const path = useMemo(() => createShapePath(shape), [shape]);
  return <Path d={path} fillRule="evenodd" {...pathProps} />;
});
