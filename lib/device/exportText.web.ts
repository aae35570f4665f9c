import { download } from './download';

/** The browser saves it as a file. The name is fixed, since a title may hold any characters. */
export async function exportText(_title: string, text: string): Promise<boolean> {
  download('highlights.txt', new Blob([text], { type: 'text/plain;charset=utf-8' }));
  return true;
}
