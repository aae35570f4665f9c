import { readdirSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { bytesOf, fileOf, noise, pngHeader, zipOf } from '../../../test/sourceFiles';
import { Pacer } from '../../pacing';
import { Refusal } from '../../refusal';
import { archiveSet } from './archive';

/** FUZZ_SECONDS=600 turns the short seeded run into a long one with a fresh seed. */
const seconds = Number(process.env.FUZZ_SECONDS ?? 0);
const run = seconds
  ? { numRuns: Infinity, interruptAfterTimeLimit: seconds * 1000 }
  : { numRuns: 3000, seed: 3 };

const fingerprint = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

/** What each entry yields: its bytes, or its refusal. Any other error fails the test. */
async function outcomesOf(archive: Uint8Array): Promise<(Uint8Array | Refusal)[]> {
  const asOutcome = (error: unknown) => (error instanceof Refusal ? error : Promise.reject(error));
  const set = await archiveSet(fileOf('book.zip', archive), new Pacer()).catch(asOutcome);
  if (set instanceof Refusal) return [set];
  await Promise.all(set.entries.map((entry) => entry.rangeReader()(0, 30, new Pacer()).catch(asOutcome)));
  return Promise.all(set.entries.map((entry) => entry.read(new Pacer()).catch(asOutcome)));
}

const long = Array.from(noise(9000), (byte) => `第${byte}章`).join('');
const archives = [
  ...readdirSync(`${__dirname}/fixtures`)
    .filter((name) => name.endsWith('.zip'))
    .map((name) => readFileSync(`${__dirname}/fixtures/${name}`)),
  zipOf({ '一.txt': '海へ行く。'.repeat(9), 'dir/二.txt': '空。', 'fig.png': pngHeader(3, 4) }),
  zipOf({ 'long.txt': long }),
];

/** Half of the positions count from the end, where the directory is. */
const position = fc.oneof(fc.nat(), fc.integer({ min: -400, max: -1 }));
const telling = fc.constantFrom(
  '\xff\xff\xff\xff',
  '\0\0\0\0',
  '\xff\xff',
  'PK\x01\x02',
  'PK\x05\x06',
  'PK\x06\x07',
);
const edit = fc.record({
  at: position,
  kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'remove', 'truncate'),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    telling.map((text) => Buffer.from(text, 'latin1')),
  ),
});

function edited(archive: Uint8Array, { at, kind, bytes }): Uint8Array {
  const index = at % (archive.length + 1);
  const [head, tail] = [archive.subarray(0, index), archive.subarray(index)];
  if (kind === 'truncate') return head;
  return Buffer.concat([
    head,
    kind === 'remove' ? bytesOf('') : bytes,
    tail.subarray(kind === 'insert' ? 0 : bytes.length),
  ]);
}

test(
  'a truncated or altered archive gives the right bytes or a refusal',
  async () => {
    const originals = await Promise.all(archives.map(outcomesOf));
    const contents = originals.flat().filter((outcome) => !(outcome instanceof Refusal));
    // Zeroing both an entry's sizes and its CRC makes a valid empty entry.
    const right = new Set(['', ...contents.map(fingerprint)]);
    const tally = { right: 0, refused: 0 };
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...archives),
        fc.array(edit, { minLength: 1, maxLength: 4 }),
        async (archive, edits) => {
          for (const outcome of await outcomesOf(edits.reduce(edited, archive))) {
            if (!(outcome instanceof Refusal)) expect(right.has(fingerprint(outcome))).toBe(true);
            tally[outcome instanceof Refusal ? 'refused' : 'right']++;
          }
        },
      ),
      run,
    );
    if (seconds) process.stdout.write(`${JSON.stringify(tally)}\n`);
    expect(Math.min(tally.right, tally.refused)).toBeGreaterThan(500);
  },
  (seconds + 120) * 1000,
);

test('any content survives any compression level', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(100_000), fc.nat(255), fc.nat(9), async (length, mask, level) => {
      const content = noise(length).map((byte) => byte & mask);
      const [outcome] = await outcomesOf(zipOf({ 'a.txt': content }, { level }));
      expect(Buffer.compare(outcome, content)).toBe(0);
    }),
    { numRuns: 60, seed: 3 },
  ));
