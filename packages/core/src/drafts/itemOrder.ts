/** An `index` past the end appends the item. */
export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_item, itemIndex) => itemIndex !== index);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const item = items[fromIndex];
  return item === undefined ? [...items] : insertItem(removeItem(items, fromIndex), toIndex, item);
}
