import { Asset } from 'expo-asset';

/** Fetches at once, because the server that the app came from may be gone by the time the file is wanted. */
export function assetReader(asset: number): () => Promise<Uint8Array> {
  const load = async (): Promise<Blob> => {
    const response = await fetch(Asset.fromModule(asset).uri);
    if (!response.ok) throw new Error(`${response.url} gave ${response.status}`);
    return response.blob();
  };
  const early = load().catch(() => null);
  return async () => new Uint8Array(await ((await early) ?? (await load())).arrayBuffer());
}
