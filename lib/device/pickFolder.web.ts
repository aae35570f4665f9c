import { Refusal } from '@/engine/refusal';
import { LIMITS } from '@/engine/source/limits';
import type { PickedFile } from '@/lib/library/pickedFile';
import { fromBrowserFile } from './browserFile';

function askForFolder(): Promise<File[] | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    webkitdirectory: true,
    hidden: true,
  });
  return new Promise<File[] | null>((resolve) => {
    input.onchange = () => resolve([...input.files!]);
    input.oncancel = () => resolve(null);
    document.body.append(input);
    input.click();
  }).finally(() => input.remove());
}

export async function pickNamedFolder(): Promise<{ name: string; files: PickedFile[] } | null> {
  const files = await askForFolder();
  if (!files) return null;
  if (files.length > LIMITS.entries) throw new Refusal('tooManyEntries');
  // The browser's paths begin with the picked folder's own name.
  const name = files.at(0)?.webkitRelativePath.split('/')[0] ?? '';
  return {
    name,
    files: files.map((file) => fromBrowserFile(file, file.webkitRelativePath.slice(name.length + 1))),
  };
}
