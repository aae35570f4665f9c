import { mark, marksOf, MemoryStorage, openWork, startLibrary } from '@/test/library';

let storage, library, id;
beforeEach(async () => {
  storage = new MemoryStorage();
  library = await startLibrary(storage);
  id = await openWork(library, { 'a.txt': '本文。' });
});

const afterRestart = () => startLibrary(storage.copy());
const leaveAt = (charOffset) =>
  library.bookmarks.replaceAutomatic(id, { charOffset, pageAtSave: 1, snippet: '' });

test('there is one automatic bookmark, which comes before the others in their reading order', async () => {
  await Promise.all([mark(library, id, 30), leaveAt(20), mark(library, id, 10), leaveAt(40)]);
  expect(await marksOf(await afterRestart(), id)).toEqual([40, 10, 30]);
  expect(storage.keysIn('records')).toHaveLength(1);
});

test('naming the automatic bookmark makes it ordinary, and a blank name does not', async () => {
  for (const [charOffset, name] of [
    [10, ' '],
    [20, '𠮷'.repeat(41)],
  ]) {
    await leaveAt(charOffset);
    await library.bookmarks.rename(id, (await library.bookmarks.load(id))[0].id, name);
  }
  await leaveAt(30);
  expect(await (await afterRestart()).bookmarks.load(id)).toMatchObject([
    { charOffset: 30, auto: true },
    { charOffset: 20, auto: false, label: '𠮷'.repeat(40) },
  ]);
});

test('highlights are kept in reading order, with their colours and notes', async () => {
  const later = await library.highlights.add(id, {
    start: 8,
    end: 9,
    color: 'yellow',
    text: '後',
    note: '要確認',
  });
  await library.highlights.add(id, { start: 1, end: 2, color: 'green', text: '先' });
  await library.highlights.change(id, later.id, { color: 'pink' });
  expect(await (await afterRestart()).highlights.load(id)).toMatchObject([
    { text: '先', color: 'green', note: '' },
    { text: '後', color: 'pink', note: '要確認' },
  ]);
});

test.each(['bookmarks', 'highlights'])('deleting one of the %s can be undone', async (part) => {
  await mark(library, id, 1);
  await library.highlights.add(id, { start: 1, end: 2, color: 'blue', text: '文' });
  const [item] = await library[part].load(id);
  await library[part].remove(id, item.id);
  expect(await (await afterRestart())[part].load(id)).toEqual([]);
  await Promise.all([library[part].putBack(id, item), library[part].putBack(id, item)]);
  expect(await (await afterRestart())[part].load(id)).toEqual([item]);
});

test('a bookmark that is not understood costs no other, and is not erased', async () => {
  await Promise.all([mark(library, id, 1), mark(library, id, 2)]);
  const stored = () => Buffer.from(storage.files.get(storage.keysIn('records')[0])).toString();
  storage.files.set(
    storage.keysIn('records')[0],
    Buffer.from(stored().replace('"charOffset":1', '"charOffset":"odd"')),
  );
  library = await startLibrary(storage);
  await mark(library, id, 3);
  expect([await marksOf(library, id), stored()]).toEqual([[2, 3], expect.stringContaining('"odd"')]);
});
