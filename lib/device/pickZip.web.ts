import { getDocumentAsync } from 'expo-document-picker';
import type { PickedZip } from './pickZip';

export async function pickZip(): Promise<PickedZip | null> {
  const { assets } = await getDocumentAsync({ type: ['application/zip', '.zip'], base64: false });
  if (!assets?.length) return null;
  const [{ uri, name }] = assets;
  const file = assets[0].file!;
  URL.revokeObjectURL(uri);
  const readRange = async (start: number, end: number) =>
    new Uint8Array(await file.slice(start, Math.min(end, file.size)).arrayBuffer());
  return (read) => read({ name, size: file.size, read: readRange });
}
