import { getDistance, type Point } from './geometry';

const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** A spatial index that finds an item within `radius` of a point in constant time. */
export class PointGrid<Item extends { point: Point }> {
  readonly items: Item[] = [];
  private readonly cells = new Map<string, Item[]>();

  constructor(private readonly radius: number) {}

  /** Lists the item in the surrounding cells as well, so that a lookup reads one cell. */
  addItem(item: Item): void {
    this.items.push(item);
    for (const columnOffset of NEIGHBOR_OFFSETS) {
      for (const rowOffset of NEIGHBOR_OFFSETS) {
        const key = this.getCellKey(item.point, columnOffset, rowOffset);
        this.cells.set(key, [...(this.cells.get(key) ?? []), item]);
      }
    }
  }

  findItemNear(point: Point): Item | undefined {
    return this.cells
      .get(this.getCellKey(point, 0, 0))
      ?.find((item) => getDistance(item.point, point) < this.radius);
  }

  private getCellKey({ x, y }: Point, columnOffset: number, rowOffset: number): string {
    const column = Math.floor(x / this.radius) + columnOffset;
    const row = Math.floor(y / this.radius) + rowOffset;
    return `${column},${row}`;
  }
}
