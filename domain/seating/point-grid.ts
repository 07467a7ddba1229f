/** A spatial hash: finds the points near a position without visiting the others. */
import type { Point } from './seat-plan';

export interface PointGrid<Item extends Point> {
  add(item: Item): void;
  /** Returns at least the items within `distance` of `point`. */
  findNear(point: Point, distance: number): Item[];
}

// Cells this many columns apart share a key, which only adds candidates.
const COLUMNS_PER_KEY_ROW = 1 << 14;

export function createPointGrid<Item extends Point>(cellSize: number): PointGrid<Item> {
  const cells = new Map<number, Item[]>();
  const toCell = (coordinate: number): number => Math.floor(coordinate / cellSize);

  return {
    add(item) {
      const key = toCell(item.y) * COLUMNS_PER_KEY_ROW + toCell(item.x);
      const cell = cells.get(key);
      if (cell) cell.push(item);
      else cells.set(key, [item]);
    },
    findNear({ x, y }, distance) {
      const items: Item[] = [];
      for (let row = toCell(y - distance); row <= toCell(y + distance); row++) {
        for (let column = toCell(x - distance); column <= toCell(x + distance); column++) {
          for (const item of cells.get(row * COLUMNS_PER_KEY_ROW + column) ?? []) items.push(item);
        }
      }
      return items;
    },
  };
}
