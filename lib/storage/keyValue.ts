import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android accepts a longer value, and then cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_UNIT = 3;

function fits(text: string): boolean {
  if (text.length * MAX_BYTES_PER_UNIT <= MAX_VALUE_BYTES) return true;
  return new TextEncoder().encode(text).length <= MAX_VALUE_BYTES;
}

export function readValue(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export async function writeValue(key: string, text: string): Promise<void> {
  if (!fits(text)) throw new Error(`The value of ${key} is too long to be read back`);
  await AsyncStorage.setItem(key, text);
}

const asideKey = (key: string, copy: number) => `aside:${key}:${copy}`;

/** Keeps a value that is about to be replaced although it was not understood. Earlier copies stay. */
export async function setAside(key: string, text: string): Promise<void> {
  for (let copy = 1; ; copy++) {
    const earlier = await readValue(asideKey(key, copy));
    if (earlier === text) return;
    if (earlier === null) return writeValue(asideKey(key, copy), text);
  }
}

export async function wasEverSetAside(key: string): Promise<boolean> {
  return (await readValue(asideKey(key, 1))) !== null;
}
