import { zipOf } from '../test/sourceFiles';
import { expect, test } from './support/fixtures';
import { expectSaved, rowOf } from './support/shelf';

const CHAPTERS = {
  '第1話 嵐.txt': '岬の灯\n作者\n\n嵐の夜だった。',
  '第2話 朝.txt': '　朝が来た。',
  '第3話 船.txt': '　船が着いた。',
  '第4話 客.txt': '　客は名乗らなかった。',
};

test.beforeEach(async ({ app }) => {
  await app.pick(CHAPTERS);
  await expect(app.fileRows).toHaveText([1, 2, 3, 4].map((n) => new RegExp(`第${n}話.*Joined: ${n} of 4`)));
});

test('the joining can be undone for one set, and done again', async ({ app }) => {
  for (const [choice, pages] of [
    ['Read separately', 1],
    ['Read as one', 4],
  ] as const) {
    await app.button(choice).tap();
    await expect(app.text(/^Joined:/)).toHaveCount(pages === 1 ? 0 : 4);
    await rowOf(app, '第1話').tap();
    await expect(app.pageNumber).toHaveText(`1 / ${pages}`);
    await app.leaveBook();
  }
});

test.describe('at the third chapter', () => {
  test.beforeEach(async ({ app }) => {
    await rowOf(app, '第1話').tap();
    await app.goToPage(3);
    await app.leaveBook();
    await app.button('Back').tap();
    await expectSaved(app);
  });

  test('next week’s ZIP updates the work, and the place stays with its sentence', async ({ app }) => {
    const revised = {
      '第2話 朝.txt': '　朝が来た。\n［＃改ページ］\n　晴れていた。',
      '第5話 別れ.txt': '　別れた。',
    };
    await app.pick({ '岬の灯.zip': zipOf({ ...CHAPTERS, ...revised }) });
    await rowOf(app, '第1話').tap();
    await expect(app.page.getByRole('alert')).toHaveText(/1 new.*1 changed/);
    await app.expectPage(4, /船が着いた/);
    await app.leaveBook();
    await app.button('Back').tap();
    await expect(rowOf(app, /\d \/ \d/)).toHaveText([/岬の灯.*4 \/ 6/]);
  });

  for (const [answer, pages, works] of [
    ['Update', 5, 1],
    ['Keep separately', 1, 2],
  ] as const) {
    test(`a lone next chapter asks first, and takes "${answer}"`, async ({ app }) => {
      await app.pick({ '第5話 別れ.txt': '　別れた。' });
      await expect(app.text('Update “岬の灯”?')).toBeVisible();
      await app.button(answer).tap();
      expect(await app.totalPages()).toBe(pages);
      await app.leaveBook();
      await expect(rowOf(app, /\d \/ \d/)).toHaveCount(works);
    });
  }
});
