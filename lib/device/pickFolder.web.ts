import { Refusal } from '@/engine/refusal';
import { LIMITS } from '@/engine/source/limits';
import { fromBrowserFile } from './browserFile';
import { isHiddenPath } from './hiddenPaths';
import type { PickedFolder } from './pickFolder';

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

export async function pickFolder(): Promise<PickedFolder | null> {
  const files = await askForFolder();
  if (!files) return null;
  // The browser's paths begin with the picked folder's own name.
  const name = files.at(0)?.webkitRelativePath.split('/')[0] ?? '';
  return {
    name,
    async listFiles() {
      const visible = files
        .map((file) => fromBrowserFile(file, file.webkitRelativePath.slice(name.length + 1)))
        .filter((file) => !isHiddenPath(file.name));
      if (visible.length > LIMITS.entries) throw new Refusal('tooManyEntries');
      return visible;
    },
  };
}
