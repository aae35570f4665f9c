import { download } from './download';

/** The browser saves it as a file, and itself replaces the characters that a file name cannot hold. */
export async function exportText(title: string, text: string): Promise<boolean> {
  download(`${title}.txt`, new Blob([text], { type: 'text/plain;charset=utf-8' }));
  return true;
}
