import { expect, test } from './support/fixtures';
import { pickFolder } from './support/shelf';

test("a picked folder's hidden files and folders are left out", async ({ app }) => {
  await pickFolder(app, '.books', {
    'cat.txt': '猫。',
    'more/dog.txt': '犬。',
    '.stversions/old.txt': '旧版。',
    'more/.trashed-gone.txt': '屑。',
  });
  await expect(app.fileRows).toHaveText([/cat\.txt/, /dog\.txt/]);
});
