import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Gives a way to read a bundled file. In a release build "download" only copies it out of the package. */
export function assetReader(asset: number): () => Promise<Uint8Array> {
  return async () => {
    const { localUri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri!).bytes();
  };
}
