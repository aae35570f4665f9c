import * as fc from 'fast-check';
import { flowingProse } from '../../test/books';
import { fileOf } from '../../test/sourceFiles';
import { Pacer } from '../pacing';
import { decodeWholeLines } from '../source/wholeLines';
import { PartBytes } from './partBytes';
import { PartReader } from './partReader';

const LARGE = flowingProse(8000);

function storedReader() {
  const file = fileOf('a.txt', LARGE);
  const readRange = jest.fn((start, end) => file.read(start, end));
  const reader = new PartReader({ ...file, readRange }, { encodingMode: 'auto', pacer: new Pacer() });
  return { file, readRange, reader };
}

test('a large stored text is read through in few reads, and reopened by reading little of it', async () => {
  const first = storedReader();
  const last = await first.reader.sectionAt(Infinity);
  expect(first.readRange.mock.calls.length).toBeLessThan(last / 10);

  const again = storedReader();
  again.reader.starts = first.reader.starts;
  for (const index of [last - 9, last - 8, last - 10, 100, 50, 200, 20]) {
    const [section, known] = await Promise.all([again, first].map(({ reader }) => reader.section(index)));
    expect(section.wholeText()).toBe(known.wholeText());
  }
  expect(again.file.bytesRead).toBeLessThan(again.file.size / 8);
});

test('lines decoded by ranges add up to the text, and a CRLF is never parted', () => {
  const length = fc.oneof(
    fc.nat(3),
    fc.integer({ min: 3068, max: 3074 }),
    fc.integer({ min: 6140, max: 6146 }),
  );
  const line = fc.tuple(length, fc.constantFrom('a', '上'), fc.constantFrom('\n', '\r', '\r\n', ''));
  const label = fc.constantFrom('utf-8', 'utf-16le');
  const property = fc.asyncProperty(fc.array(line, { maxLength: 4 }), label, async (lines, label) => {
    const text = lines.map(([count, letter, lineEnd]) => letter.repeat(count) + lineEnd).join('');
    const file = fileOf('a.txt', new Uint8Array(Buffer.from(text, label)));
    const { read } = new PartBytes({ readRange: (start, end) => file.read(start, end) });
    const pieces = [];
    for (let piece = { end: 0 }; !piece.endsFile; pieces.push(piece.text)) {
      piece = await decodeWholeLines(read, { label }, piece.end, 0, new Pacer());
    }
    expect(pieces).toEqual(text.split(/(?<=\n|\r(?!\n))/));
  });
  return fc.assert(property, { seed: 5, numRuns: 300 });
});
