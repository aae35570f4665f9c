import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DOT_KIND_LIST } from '../../engine/notation/dotKinds';

const scratch = mkdtempSync(join(tmpdir(), 'pages-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function pages(...args) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'pages', '--', ...args], {
    encoding: 'utf8',
  });
  return {
    status,
    stderr,
    books: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test('prints the sample, which uses all nine dots, and paints the page asked for', () => {
  const folder = join(scratch, 'png');
  const { status, books } = pages(
    '--chars',
    '30',
    '--lines',
    '12',
    '--png',
    folder,
    '--page',
    '2',
    'samples/minato.txt',
  );
  expect([status, readdirSync(folder)]).toEqual([0, ['2.png']]);
  expect(books).toMatchObject([{ title: '港の朝', encoding: 'utf8', charsPerLine: 30, linesPerPage: 12 }]);
  const dots = books[0].pages.flatMap((page) => page.lines).flatMap((line) => line.dots ?? []);
  expect(new Set(dots.map(({ kind }) => kind))).toEqual(new Set(DOT_KIND_LIST));
});

test('prints the subtitle, the inferred chapters and what --find finds', () => {
  writeFileSync(join(scratch, 'pass.txt'), '峠\n山の話\n山野みち\n\n一\n\n朝。\n［＃改段］\n二\n\n學校へ。');
  expect(pages('--find', '学校', join(scratch, 'pass.txt')).books).toMatchObject([
    {
      subtitle: '山の話',
      headings: [],
      chapters: [
        { text: '一', page: 1 },
        { text: '二', page: 2 },
      ],
      found: [{ text: '學校', page: 2 }],
    },
  ]);
});

test('gives a refused file its own line and the status 1', () => {
  writeFileSync(join(scratch, 'empty.txt'), '');
  const { status, books } = pages(join(scratch, 'empty.txt'), 'samples/minato.txt');
  expect([status, books[0], books[1].title]).toEqual([1, { error: 'This file is empty' }, '港の朝']);
});

test('refuses a setting that is out of range', () => {
  expect(pages('--set', 'bodySize=99', 'samples/minato.txt')).toMatchObject({
    status: 2,
    books: [],
    stderr: expect.stringContaining('bodySize=99'),
  });
});
