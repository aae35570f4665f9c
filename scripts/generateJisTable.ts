// Writes the JIS X 0213 table from glibc's iconv. Run it with `npx tsx scripts/generateJisTable.ts`.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const ONE_TO_94 = Array.from({ length: 94 }, (_, i) => i + 1);
const PLANE_TWO_ROWS = [1, 3, 4, 5, 8, 12, 13, 14, 15, ...ONE_TO_94.slice(77)];

/** Where iconv departs from the standard's own table, or Aozora Bunko's texts do. */
const PREFERRED = new Map([
  ['1-1-17', '\u203e'],
  ['1-1-29', '\u2015'],
  ['1-1-79', '\u00a5'],
  ['1-2-54', '\uff5f'],
  ['1-2-55', '\uff60'],
]);

function characterAt(plane: number, row: number, cell: number): string {
  const input = Buffer.from([...(plane === 2 ? [0x8f] : []), 0xa0 + row, 0xa0 + cell]);
  try {
    const options = { input, encoding: 'utf8', stdio: 'pipe' } as const;
    return (
      PREFERRED.get(`${plane}-${row}-${cell}`) ??
      execFileSync('iconv', ['-f', 'EUC-JISX0213', '-t', 'UTF-8'], options)
    );
  } catch (error) {
    // iconv exits with 1 at an unassigned code.
    if ((error as { status?: number }).status === 1) return '';
    throw error;
  }
}

const rows = [...ONE_TO_94.map((row) => [1, row]), ...PLANE_TWO_ROWS.map((row) => [2, row])];
const table = rows.map(([plane, row]) => [
  `${plane}-${row}`,
  ONE_TO_94.map((cell) => characterAt(plane, row, cell)).join(' '),
]);
writeFileSync('engine/notation/jisx0213.json', `${JSON.stringify(Object.fromEntries(table), null, 2)}\n`);
