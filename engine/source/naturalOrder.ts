const FULL_WIDTH_OFFSET = 0xfee0;

export function withHalfWidthNumbers(name: string): string {
  return name.replace(/[０-９．]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET));
}

/** Digits with any padding, as text that sorts by their value however long they are. */
export function numberKey(digits: string): string {
  const value = digits.replace(/^0+/, '');
  return `0${String.fromCharCode(value.length)}${value}`;
}

/** Text that sorts as the name should: numbers by value, case ignored, and a folder's files together. */
export function naturalKey(name: string): string {
  return (
    withHalfWidthNumbers(name)
      .toLowerCase()
      .replace(/\//g, '\0')
      // A decimal point sorts after every other character, so 10.5 comes after 10 and whatever follows that.
      .replace(/(?<=\d)\.(?=\d)/g, '\uffff')
      .replace(/\d+/g, numberKey)
  );
}

/** By code units, and so the same in every locale. */
export const compareStrings = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Keys are made once for each item, and the name settles ties, so the input's order never matters. */
export function sortedByKey<T extends { name: string }>(
  items: readonly T[],
  keyOf: (item: T) => string,
): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compareStrings(a.key, b.key) || compareStrings(a.item.name, b.item.name))
    .map(({ item }) => item);
}

export function inNaturalOrder<T extends { name: string }>(items: readonly T[]): T[] {
  return sortedByKey(items, (item) => naturalKey(item.name));
}
