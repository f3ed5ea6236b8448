import type { Shape } from './geography';
import { getSize, type Bounds } from './geometry';

export type HatchPattern = 'diagonal' | 'cross';

export function createShapePath({ polygons }: Shape): string {
  return polygons
    .flat()
    .map((ring) => `M${ring.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}Z`)
    .join('');
}

/** Lines across `bounds`, at multiples of `spacing` so that they stay in place when panning. */
export function createHatchPath(bounds: Bounds, spacing: number, pattern: HatchPattern): string {
  const { left, top, bottom } = bounds;
  const { width, height } = getSize(bounds);
  const lineCount = Math.ceil((width + height) / spacing) + 1;
  const slopes = pattern === 'cross' ? [-1, 1] : [-1];
  return slopes
    .flatMap((slope) => {
      const firstIndex = Math.floor((left - Math.max(slope * top, slope * bottom)) / spacing);
      return Array.from({ length: lineCount }, (_, index) => {
        const intercept = (firstIndex + index) * spacing;
        return `M${intercept + slope * top} ${top}l${slope * height} ${height}`;
      });
    })
    .join('');
}

export function formatViewBox(bounds: Bounds): string {
  const { width, height } = getSize(bounds);
  return `${bounds.left} ${bounds.top} ${width} ${height}`;
}
