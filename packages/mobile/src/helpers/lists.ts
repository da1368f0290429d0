// Changes to lists of records, by id. Doing one twice is the same as doing it once.

interface Identified {
  id: string;
}

/** It takes the place of the record with its id, or else goes last. */
export function withItem<Item extends Identified>(
  items: Item[],
  item: Item
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(each => (each.id === item.id ? item : each))
    : [...items, item];
}

export function withoutItem<Item extends Identified>(
  items: Item[],
  id: string
): Item[] {
  return items.filter(item => item.id !== id);
}
