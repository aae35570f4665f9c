/** Holds the small records. A write replaces a value whole, or not at all. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const asideKey = (key: string, copy: number) => `aside:${key}:${copy}`;

/** Keeps a value that is about to be replaced although it was not understood. Earlier copies stay. */
export async function setAside(values: KeyValueStore, key: string, text: string): Promise<void> {
  for (let copy = 1; ; copy++) {
    const earlier = await values.getItem(asideKey(key, copy));
    if (earlier === text) return;
    if (earlier === null) return values.setItem(asideKey(key, copy), text);
  }
}

export async function wasEverSetAside(values: KeyValueStore, key: string): Promise<boolean> {
  return (await values.getItem(asideKey(key, 1))) !== null;
}
