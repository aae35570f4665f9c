import { numberedPages, textOfPage } from '@/test/books';
import { openWork, startLibrary } from '@/test/library';
import { startSession } from '@/test/readingSession';
import { shapeOf } from '@/test/typeset';
import { PlaceKeeper } from './placeKeeper';
import { TURNS_TO_SETTLE } from './wayBack';

const TEXT = numberedPages(30);

async function shelveBook() {
  const library = await startLibrary();
  const workId = await openWork(library, { 'book.txt': TEXT });
  const work = () => library.works.find(workId);

  async function visit(startAt = null) {
    const keeper = new PlaceKeeper(library, work(), startAt);
    const session = startSession(TEXT, keeper.placeIn(work()));
    keeper.follow(session);
    await session.whenIdle();
    async function jumpTo(...pages) {
      for (const page of pages) {
        session.goToPage(page);
        await session.whenIdle();
      }
    }
    async function turn(times = 1) {
      for (let turned = 0; turned < times; turned++) await session.turn('next');
    }
    const wayBack = () => work().wayBack && session.pageOf(work().wayBack.charOffset);
    return { keeper, session, jumpTo, turn, wayBack, page: () => session.getState().pageNumber };
  }
  return { library, work, visit, bookmarks: () => library.bookmarks.load(workId), ...(await visit()) };
}

describe('the place', () => {
  test('is recorded by the time that a turn has shown its page', async () => {
    const { work, turn } = await shelveBook();
    expect(work()).toMatchObject({ lastPage: 1, totalPages: 30 });
    await turn(2);
    expect(work()).toMatchObject({ lastPage: 3, lastCharOffset: TEXT.indexOf(textOfPage(3)) });
  });

  test('keeps its position through a relayout, and gets its new page number', async () => {
    const { work, session, jumpTo, wayBack } = await shelveBook();
    await jumpTo(10);
    const { lastCharOffset } = work();
    session.reshape(shapeOf({ chars: 6, lines: 2 }).geometry);
    await session.whenIdle();
    expect(work()).toMatchObject({ lastCharOffset, lastPage: session.getState().pageNumber });
    expect(work().lastPage).toBeGreaterThan(10);
    expect(wayBack()).toBe(1);
  });

  test('stays when the work is opened elsewhere, until a page is turned', async () => {
    const { work, visit, jumpTo, bookmarks } = await shelveBook();
    await jumpTo(5);
    const elsewhere = await visit(TEXT.indexOf(textOfPage(20)));
    await elsewhere.keeper.leave();
    expect([elsewhere.page(), work().lastPage, await bookmarks()]).toEqual([20, 5, []]);
    await elsewhere.turn();
    expect(work().lastPage).toBe(21);
  });

  test('becomes the one automatic bookmark on leaving, and the next visit starts there', async () => {
    const { keeper, visit, turn, bookmarks } = await shelveBook();
    await keeper.leave();
    await turn(6);
    await keeper.leave();
    expect(await bookmarks()).toMatchObject([
      { auto: true, pageAtSave: 7, snippet: expect.stringContaining(textOfPage(7)) },
    ]);
    expect((await visit()).page()).toBe(7);
  });

  test('is neither bookmarked nor resumed with resuming off', async () => {
    const { library, keeper, visit, turn, bookmarks } = await shelveBook();
    await library.settings.save({ restoreOnResume: false });
    await turn(3);
    await keeper.leave();
    expect([await bookmarks(), (await visit()).page()]).toEqual([[], 1]);
  });

  test('is not written by a session that still reads the work in its former encoding', async () => {
    const { library, work, keeper, turn, bookmarks } = await shelveBook();
    await turn(2);
    await library.works.setEncoding(work().id, 'sjis');
    const { lastCharOffset } = work();
    await turn();
    await keeper.leave();
    expect([work().lastCharOffset, await bookmarks()]).toEqual([lastCharOffset, []]);
    expect(keeper.placeIn(work())).toBe(lastCharOffset);
  });
});

describe('a work is finished', () => {
  test('by turning to its last page', async () => {
    const { work, jumpTo, turn } = await shelveBook();
    await jumpTo(29);
    await turn();
    expect(work()).toMatchObject({ status: 'finished', lastPage: 30, totalPages: 30 });
  });

  test('by leaving it there, but not by a slider that touches the end', async () => {
    const { work, keeper, jumpTo } = await shelveBook();
    await jumpTo(30);
    expect(work().status).not.toBe('finished');
    await keeper.leave();
    expect(work().status).toBe('finished');
  });
});

describe('the way back', () => {
  test('leads to the page last turned to, through further jumps and the next visit', async () => {
    const { visit, jumpTo, turn, wayBack } = await shelveBook();
    await turn(3);
    expect(wayBack()).toBeNull();
    await jumpTo(10, 25, 12);
    expect(wayBack()).toBe(4);
    expect((await visit()).wayBack()).toBe(4);
  });

  test('outlasts a few turns after each jump, and goes once the reader has settled', async () => {
    const { jumpTo, turn, wayBack } = await shelveBook();
    for (const page of [20, 10]) {
      await jumpTo(page);
      await turn(TURNS_TO_SETTLE - 1);
      expect(wayBack()).toBe(1);
    }
    await turn();
    expect(wayBack()).toBeNull();
  });

  test('can itself be undone, once pages have been read after the jump', async () => {
    const { jumpTo, turn, wayBack } = await shelveBook();
    await jumpTo(20);
    await turn(2);
    await jumpTo(1);
    expect(wayBack()).toBe(22);
    await jumpTo(22);
    expect(wayBack()).toBeNull();
  });

  test('goes on that page, and is there again if a slider only passes it', async () => {
    const { jumpTo, turn, wayBack } = await shelveBook();
    await turn(3);
    await jumpTo(5, 4);
    expect(wayBack()).toBeNull();
    await jumpTo(3);
    expect(wayBack()).toBe(4);
  });
});
