/** The rows of a grid, as items of a virtualized list. */
export function splitIntoRows<Item>(items: Item[], columnCount: number): { id: string; items: Item[] }[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) => ({
    id: String(rowIndex),
    items: items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}
