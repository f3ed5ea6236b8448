export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getBounds(points: Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function createBounds({ x, y }: Point, { width, height }: Size): Bounds {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  'worklet';
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function getSize({ left, top, right, bottom }: Bounds): Size {
  'worklet';
  return { width: right - left, height: bottom - top };
}

export function containsPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function containsBounds(outer: Bounds, { left, top, right, bottom }: Bounds): boolean {
  return left >= outer.left && right <= outer.right && top >= outer.top && bottom <= outer.bottom;
}

export function intersectsBounds(first: Bounds, { left, top, right, bottom }: Bounds): boolean {
  return first.left < right && left < first.right && first.top < bottom && top < first.bottom;
}

/** The x values at which the horizontal line at `y` crosses the closed rings. */
export function listCrossings(rings: Point[][], y: number): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    ring.forEach((end, index) => {
      const start = ring[index - 1];
      if (start && start.y > y !== end.y > y) {
        crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
      }
    });
  }
  return crossings;
}

/** Even-odd rule, so that a hole counts as outside. */
export function isBetweenCrossings(crossings: number[], x: number): boolean {
  return crossings.filter((crossing) => crossing < x).length % 2 === 1;
}
