export interface Section<Item> {
  key: string;
  data: Item[];
}

/** Groups `items` for a `SectionList`, in the order of their keys. `pinnedKeys` get a section even without items. */
export function groupIntoSections<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  pinnedKeys: string[] = [],
): Section<Item>[] {
  const itemsByKey = new Map(pinnedKeys.map((key): [string, Item[]] => [key, []]));
  for (const item of items) {
    const key = getKey(item);
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  return [...itemsByKey]
    .map(([key, data]) => ({ key, data }))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}
