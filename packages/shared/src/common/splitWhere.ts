// Cuts a list into runs.

/** `isBreak` is asked about each item and the next. No run is empty. */
export function splitWhere<Item>(
  items: Item[],
  isBreak: (before: Item, after: Item) => boolean
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    const before = run?.at(-1);
    if (run && before !== undefined && !isBreak(before, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
