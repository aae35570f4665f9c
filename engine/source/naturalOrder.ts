const FULL_WIDTH_OFFSET = 0xfee0;

/** Digits of any width and padding, as text that sorts by their value however long they are. */
export function numberKey(digits: string): string {
  const value = digits
    .replace(/[０-９]/g, (digit) => String.fromCharCode(digit.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/^0+/, '');
  return `0${String.fromCharCode(value.length)}${value}`;
}

/** Text that sorts as the name should: numbers by value, case ignored, and a folder's files together. */
export function naturalKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/\//g, '\0')
    .replace(/[0-9０-９]+/g, numberKey);
}

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Keys are made once for each item, and the name settles ties, so the input's order never matters. */
export function sortedByKey<T extends { name: string }>(
  items: readonly T[],
  keyOf: (item: T) => string,
): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.item.name, b.item.name))
    .map(({ item }) => item);
}

export function inNaturalOrder<T extends { name: string }>(items: readonly T[]): T[] {
  return sortedByKey(items, (item) => naturalKey(item.name));
}
