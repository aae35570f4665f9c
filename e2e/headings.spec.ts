import { expect, test } from './support/fixtures';

test('the files of a sequence are its chapters', async ({ app }) => {
  await app.pick({ '第1話 嵐.txt': '風が出た。', '第2話 凪.txt': '海は静かだ。' });
  await app.fileRows.first().tap();
  await app.expectPage(1);
  await app.chooseFromMenu('Headings');
  await expect(app.button('第1話 嵐, p. 1')).toBeVisible();
  await app.button('第2話 凪, p. 2').tap();
  await app.expectPage(2, '海は静かだ。');
});

test('bare numbers are chapters, and of several on a page the one gone to is in red', async ({ app }) => {
  await app.read({ 'book.txt': '港\n見本太郎\n\n一\n\n朝だ。\n\n二\n\n夜だ。' });
  for (const [chosen, other] of ['二一', '一二']) {
    await app.chooseFromMenu('Headings');
    await app.button(`${chosen}, p. 1`).tap();
    await app.chooseFromMenu('Headings');
    await expect(app.text(chosen)).toHaveCSS('color', 'rgb(181, 58, 34)');
    await expect(app.text(other)).toHaveCSS('color', 'rgb(26, 25, 24)');
    await app.button('Back').tap();
  }
});
