import { act, renderHook, waitFor } from '@testing-library/react-native';
import { zipOf } from '@/test/sourceFiles';
import { device, pickOf } from '@/test/storedLibrary';
import { finishCopying } from './backgroundCopy';
import { importFiles, openSetEntry } from './importFiles';
import { useSetContents } from './setContents';
import { recordPlace } from './works';

async function renderContents(files) {
  const { setId } = await importFiles(files);
  const { result } = renderHook(() => useSetContents(setId));
  await act(finishCopying);
  return {
    result,
    titles: () => result.current.rows.map(({ work }) => work?.title ?? null),
    open: (path) =>
      act(async () => {
        await openSetEntry(setId, path);
        await finishCopying();
      }),
  };
}

test("an archive's rows show the works made from it, now and when it is picked again", async () => {
  const archive = pickOf({
    'dir/a.zip': zipOf({ 'ch10.txt': '十。', 'ch2.txt': '二章\n\n二。', 'note.txt': '注。' }),
  });
  const first = await renderContents(archive);
  expect(first.result.current).toEqual({
    archiveName: 'a.zip',
    rows: [
      { path: 'ch2.txt', size: 14, isArchive: false, work: null },
      { path: 'ch10.txt', size: 6, isArchive: false, work: null },
      { path: 'note.txt', size: 6, isArchive: false, work: null },
    ],
  });
  expect([device.hashedBytes, device.writes]).toEqual([0, []]);

  await first.open('ch10.txt');
  await waitFor(() => expect(first.titles()).toEqual(['二章', '二章', null]));
  await act(() =>
    recordPlace(first.result.current.rows[0].work.id, { charOffset: 3, page: 2, totalPages: 5 }),
  );
  expect(first.result.current.rows[1].work).toMatchObject({ lastPage: 2, totalPages: 5 });

  const again = await renderContents(archive);
  await waitFor(() => expect(again.titles()).toEqual(['二章', '二章', null]));
});

test("a folder's rows show their works without reading the other files", async () => {
  const files = pickOf({
    'sea.txt': '海\n\n波。',
    'sky.zip': zipOf({ 'x.txt': '空\n\n雲。' }),
    'z/sea.txt': '別。',
  });
  const { result, titles, open } = await renderContents(files);
  await open('sea.txt');
  await open('sky.zip');
  await waitFor(() => expect(titles()).toEqual(['海', '空', null]));
  expect(result.current.rows.map(({ isArchive }) => isArchive)).toEqual([false, true, false]);
  expect(files[2].read).not.toHaveBeenCalled();
});

test('a set from an earlier run is gone', async () => {
  expect(renderHook(() => useSetContents('earlier')).result.current).toBeNull();
  await expect(openSetEntry('earlier', 'a.txt')).rejects.toMatchObject({ reason: 'vanished' });
});
