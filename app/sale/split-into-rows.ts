/** Pads the last row with null, so that its cells keep the width of the others. */
export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
): (Item | null)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, columnIndex) => items[rowIndex * columnCount + columnIndex] ?? null,
    ),
  );
}
