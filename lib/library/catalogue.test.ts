import { mark, marksOf, MemoryStorage, openWork, startLibrary, takeNotices, turnTo } from '@/test/library';
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { Stores } from './stores';

const bytesIn = (log) => log.reduce((sum, { bytes }) => sum + bytes, 0);

async function storageWithWorks(count) {
  const storage = new MemoryStorage();
  await openWork(await startLibrary(storage), { 'a.txt': '題\n著者\n\n本文。' });
  const { catalogue } = new Stores(storage.values, storage.disk);
  await catalogue.loadRoot();
  const [work] = catalogue.all();
  await catalogue.put(Array.from({ length: count - 1 }, () => ({ ...work, id: randomUUID() })));
  return storage.copy();
}

test('20,000 works fit the key-value store, and cost a start and a page turn no more than 200 do', async () => {
  const costs = [];
  for (const count of [200, 20_000]) {
    const storage = await storageWithWorks(count);
    const library = await startLibrary(storage);
    const start = bytesIn(storage.reads);
    const { id } = library.shelf.recent()[9];
    await library.idle();
    expect([library.shelf.recent().length, takeNotices(library)]).toEqual([count, []]);
    await library.works.markOpened(id);
    storage.writes = [];
    await turnTo(library, id, 1);
    costs.push({ start, turn: bytesIn(storage.writes) });
    expect((await startLibrary(storage.copy())).works.find(id).lastCharOffset).toBe(1);
  }
  expect(costs[1].start).toBeLessThan(2 * costs[0].start);
  expect(costs[1].turn).toBe(costs[0].turn);
});

test('any run of changes to old and new works is found again after a restart, and leaves no document behind', async () => {
  const start = await storageWithWorks(180);
  const step = fc.record({
    kind: fc.constantFrom('open', 'turn', 'mark', 'rename', 'delete', 'add', 'restart'),
    at: fc.nat(150),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      let storage = start.copy();
      let library = await startLibrary(storage);
      const contents = async () => {
        await library.idle();
        const works = await Promise.all(
          library.shelf.recent().map(async (work) => [work.id, work, await marksOf(library, work.id)]),
        );
        return works.sort(([a], [b]) => (a < b ? -1 : 1));
      };
      for (const { kind, at } of [...steps, { kind: 'restart', at: 0 }]) {
        await library.idle();
        const { id } = library.shelf.recent()[at];
        if (kind === 'open') await library.works.markOpened(id);
        if (kind === 'turn') await turnTo(library, id, at);
        if (kind === 'mark') await mark(library, id, at);
        if (kind === 'rename') await library.shelf.rename(id, `題${at}`);
        if (kind === 'delete') await library.shelf.deleteFromDevice(id);
        if (kind === 'add') await openWork(library, { 'new.txt': `新${at}` });
        if (kind !== 'restart') continue;
        const before = await contents();
        library = await startLibrary((storage = storage.copy()));
        expect(await contents()).toEqual(before);
      }
      const documents = storage.keysIn('records');
      storage.items.delete('cleanedOn');
      await (await startLibrary(storage)).idle();
      expect(storage.keysIn('records')).toEqual(documents);
    }),
    { numRuns: 12, seed: 14 },
  );
});

test('the places of many works are all kept, even if none was marked as opened', async () => {
  const storage = await storageWithWorks(12);
  const library = await startLibrary(storage);
  for (const { id } of library.shelf.recent()) await turnTo(library, id, 5);
  expect((await startLibrary(storage.copy())).shelf.recent().map((work) => work.lastCharOffset)).toEqual(
    Array(12).fill(5),
  );
});

test('a bad record in a volume costs no other, and that volume is never deleted', async () => {
  const storage = await storageWithWorks(100);
  const [key] = JSON.parse(storage.items.get('catalogue')).data.volumes;
  const [, neighbour, ...rest] = JSON.parse(Buffer.from(storage.files.get(key)).toString());
  storage.files.set(key, Buffer.from(JSON.stringify([{ id: 7 }, neighbour, ...rest])));

  const library = await startLibrary(storage);
  await library.works.load(neighbour.id);
  await library.works.markOpened(neighbour.id);
  expect([library.shelf.recent().length, takeNotices(library), storage.files.has(key)]).toEqual([
    99,
    ['note.readFailed'],
    true,
  ]);
});
