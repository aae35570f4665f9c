import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { device, launch } from '@/test/storedLibrary';
import { addBookmark, useBookmarks } from './store';

const at = (charOffset: number) => ({ charOffset, pageAtSave: 1, snippet: '本文' });
const workId = randomUUID();

beforeEach(() => device.reset());

test('a component follows the list', async () => {
  const { result } = renderHook(() => useBookmarks(workId));
  await act(() => addBookmark(workId, at(5)));
  expect(result.current).toMatchObject([{ charOffset: 5, auto: false }]);
});

test('the one automatic bookmark comes first, and the others in reading order', async () => {
  const app = await launch();
  await Promise.all([
    app.addBookmark(workId, at(2)),
    app.replaceAutoBookmark(workId, at(3)),
    app.addBookmark(workId, at(8)),
    app.replaceAutoBookmark(workId, at(9)),
  ]);
  expect(await (await launch()).marks(workId)).toEqual([9, 2, 8]);
});

test('a label is cut to 40 whole characters, and a deleted bookmark stays deleted', async () => {
  const app = await launch();
  await Promise.all([app.mark(workId, 1), app.mark(workId, 2)]);
  const [kept, deleted] = await app.loadBookmarks(workId);
  await app.renameBookmark(workId, kept.id, ` a${'𠮟'.repeat(50)}`);
  await app.deleteBookmark(workId, deleted.id);
  expect(await (await launch()).loadBookmarks(workId)).toMatchObject([{ label: `a${'𠮟'.repeat(39)}` }]);
});
