import { forwarded } from '@/lib/library/forwarded';
import type { OpenedWork, OpenOptions, OpenResult } from './openResult';
import type { PickedFile } from './pickedFile';
export type ImportOptions = OpenOptions;
export type ImportResult =
  OpenedWork | { kind: 'contents'; setId: string } | { kind: 'font'; fontId: string };
async function old(result: OpenResult): Promise<ImportResult> {
  if (result.kind === 'refusal') throw result.refusal;
  if (result.kind === 'question') return old(await result.answer('separate'));
  return result.kind === 'set' ? { kind: 'contents', setId: result.setId } : result;
}
export const importFiles = (f: readonly PickedFile[], o?: OpenOptions) =>
  forwarded.library.openFiles(f, o).then(old);
export const openSetEntry = (id: string, path: string, o?: OpenOptions) =>
  forwarded.library.openEntry(id, path, o).then(old);
