import { toMapPoint, toScreenPoint, type Camera, type Viewport } from './camera';
import { isInsideShape, type Shape } from './geography';
import {
  containsBounds,
  createBounds,
  expandBounds,
  getCenter,
  intersectsBounds,
  type Bounds,
  type Point,
  type Size,
} from './geometry';
import { estimateTextSize, type LabelText } from './labelText';

const LABEL_MARGIN = 2;
/** No other label comes this close to a town's dot, so that the dot's name is unambiguous. */
const DOT_CLEARANCE = { width: 14, height: 14 };

/** One way to show a label. */
export interface LabelOption {
  text: LabelText;
  /** Map points, in order of preference. */
  anchors: Point[];
  /** Puts the text this many pixels beside its anchor instead of centering it there. */
  gap?: number;
  /** The text may extend beyond `shape` by `tolerance` map units on each side. */
  container?: { shape: Shape; tolerance: number };
}

export interface LabelRequest {
  id: string;
  color: string;
  haloColor: string;
  /** Backs the text with a box in `haloColor`, which stays legible across a border. */
  hasBox?: boolean;
  /** Marks the anchor with a dot. */
  hasDot?: boolean;
  /** In order of preference. */
  options: LabelOption[];
}

interface LabelPosition {
  text: LabelText;
  anchor: Point;
  /** Pixels from the anchor to the text's center. */
  offset: Point;
  screenBounds: Bounds;
}

export type MapLabel = Omit<LabelRequest, 'options'> & LabelPosition;

function listOffsets({ width, height }: Size, gap: number | undefined): Point[] {
  if (gap === undefined) return [{ x: 0, y: 0 }];
  return [
    { x: 0, y: gap + height / 2 },
    { x: 0, y: -gap - height / 2 },
    { x: gap + width / 2, y: 0 },
    { x: -gap - width / 2, y: 0 },
  ];
}

/**
 * Positions the labels in order, inside the free area and clear of `obstacles` (in pixels) and of
 * each other. A label without such a position is left out.
 */
export function layoutLabels(
  requests: LabelRequest[],
  obstacles: Bounds[],
  camera: Camera,
  viewport: Viewport,
): MapLabel[] {
  const occupiedBounds = [...obstacles];

  function isFree(screenBounds: Bounds): boolean {
    return (
      containsBounds(viewport.freeArea, screenBounds) &&
      !occupiedBounds.some((bounds) => intersectsBounds(bounds, screenBounds))
    );
  }

  function isContained(screenBounds: Bounds, { container }: LabelOption): boolean {
    if (!container) return true;
    const { x, y } = getCenter(screenBounds);
    const tolerance = container.tolerance / camera.resolution;
    const reachX = Math.max(0, x - screenBounds.left - tolerance);
    const reachY = Math.max(0, y - screenBounds.top - tolerance);
    return [x, x - reachX, x + reachX].every((probeX) =>
      [y - reachY, y + reachY].every((probeY) =>
        isInsideShape(container.shape, toMapPoint({ x: probeX, y: probeY }, camera, viewport)),
      ),
    );
  }

  function findPosition(options: LabelOption[]): LabelPosition | undefined {
    for (const option of options) {
      const size = estimateTextSize(option.text);
      for (const anchor of option.anchors) {
        const { x, y } = toScreenPoint(anchor, camera, viewport);
        for (const offset of listOffsets(size, option.gap)) {
          const screenBounds = createBounds({ x: x + offset.x, y: y + offset.y }, size);
          if (isFree(screenBounds) && isContained(screenBounds, option)) {
            return { text: option.text, anchor, offset, screenBounds };
          }
        }
      }
    }
    return undefined;
  }

  const labels: MapLabel[] = [];
  for (const { options, ...appearance } of requests) {
    const position = findPosition(options);
    if (!position) continue;
    if (appearance.hasDot) {
      const dotBounds = createBounds(
        toScreenPoint(position.anchor, camera, viewport),
        DOT_CLEARANCE,
      );
      if (labels.some(({ screenBounds }) => intersectsBounds(screenBounds, dotBounds))) continue;
      occupiedBounds.push(dotBounds);
    }
    labels.push({ ...appearance, ...position });
    occupiedBounds.push(expandBounds(position.screenBounds, LABEL_MARGIN));
  }
  return labels;
}
