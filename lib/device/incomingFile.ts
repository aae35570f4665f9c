import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { asRefusal, Refusal } from '@/engine/refusal';
import { MAX_FILE_BYTES } from '@/engine/source/limits';
import type { PickedFile } from '@/lib/files/pickedFile';
import { readWholeFile } from '@/lib/files/wholeFile';

/** Where iOS leaves its copy of a file that is opened with this app. */
const IN_INBOX = /[/-]Inbox\/[^/]+$/;

export const isFileUrl = (url: string): boolean => /^(?:content|file):/i.test(url);

function deleteInboxCopy(uri: string): void {
  if (Platform.OS !== 'ios' || !IN_INBOX.test(uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // A copy that stays costs some space, and must not cost the reader the book.
  }
}

/**
 * Reads a handed-over file at once, since the grant to it is temporary. Rejects with a `Refusal`.
 * On Android the URI's fragment is the file's display name: see plugins/withIncomingFiles.js.
 */
export async function takeIncomingFile(url: string): Promise<PickedFile> {
  const [uri, displayName] = url.split('#');
  try {
    const file = new File(uri);
    if ((file.size ?? 0) > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
    const bytes = await readWholeFile(file);
    const name = displayName ? decodeURIComponent(displayName) : file.name;
    return { name, size: bytes.length, read: async () => bytes };
  } catch (error) {
    throw asRefusal(error);
  } finally {
    deleteInboxCopy(uri);
  }
}
