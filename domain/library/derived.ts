import type { Item } from '../model/item';
import type { ItemIndex } from './itemIndex';

/** Computes once per item or index, and keeps the result as long as that object lives. */
export function derived<Source extends object, Result>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return source => {
    if (!results.has(source)) {
      results.set(source, derive(source));
    }
    return results.get(source) as Result;
  };
}

/** The same, for what depends on an item and on the other items of its index. */
export function derivedInIndex<Result>(
  derive: (item: Item, index: ItemIndex) => Result,
): (item: Item, index: ItemIndex) => Result {
  const forIndex = derived((index: ItemIndex) => derived((item: Item) => derive(item, index)));
  return (item, index) => forIndex(index)(item);
}

export function groupedBy<Value>(
  values: readonly Value[],
  keysOf: (value: Value) => Iterable<string>,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    for (const key of keysOf(value)) {
      const group = groups.get(key);
      if (group) {
        group.push(value);
      } else {
        groups.set(key, [value]);
      }
    }
  }
  return groups;
}

/** The same order on every platform, which `localeCompare` does not promise. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
