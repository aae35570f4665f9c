import { Asset } from 'expo-asset';
import { LRUCache } from 'lru-cache';

/** More than the app has. The browser keeps a blob outside the page's memory. */
const MOST_ASSETS = 16;

const blobs = new LRUCache<number, Blob>({
  max: MOST_ASSETS,
  async fetchMethod(asset) {
    const response = await fetch(Asset.fromModule(asset).uri);
    if (!response.ok) throw new Error(`${response.url} gave ${response.status}`);
    return response.blob();
  },
});

export async function readAsset(asset: number): Promise<Uint8Array> {
  return new Uint8Array(await (await blobs.forceFetch(asset)).arrayBuffer());
}

/** The server that the app came from may be gone by the time the file is wanted. */
export function keepForOffline(asset: number): void {
  blobs.fetch(asset).catch(() => undefined);
}
