import { isFileUrl } from '@/lib/device/incomingFile';

/** A file's URI is never a route. The app starts in the Library, or stays where it is, until the file is read. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
}
