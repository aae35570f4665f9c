import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled file. In a release build "download" only copies it out of the package. */
export async function readAsset(asset: number): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri!).bytes();
}

/** On a phone every bundled file is already there. */
export function keepForOffline(_asset: number): void {}
