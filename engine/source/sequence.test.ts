import * as fc from 'fast-check';
import { inNaturalOrder } from './naturalOrder';
import { sequenceAround, type SequenceMode } from './sequence';

const named = (names: string[]) => names.map((name) => ({ name }));

/** The sequence round the first of the names. */
function joined(mode: SequenceMode, names: string[]): string[] {
  const files = named(names);
  return sequenceAround(files[0], files, mode).map(({ name }) => name);
}

const texts = (stems: string) => stems.split(' ').map((stem) => `${stem}.txt`);

test.each([
  ['suffix', 'ch10 ch2 ch1 other3 ch', 'ch1 ch2 ch10'],
  ['suffix', '第２ 第010 第1', '第1 第２ 第010'],
  ['suffix', 'a1-2 a1-1 a2-1', 'a1-1 a1-2'],
  ['suffix', '1 2', '1'],
  ['suffix', '01_序 02_旅', '01_序'],
  ['suffix', 'a/ch1 a/ch2 b/ch3 ch4 a/b/ch5', 'a/ch1 a/ch2'],
  ['suffix', '(a+1 (a+2 aa3', '(a+1 (a+2'],
  ['prefix', '10話 2話 1話 3章', '1話 2話 10話'],
  ['prefix', '02_旅 01_序 10-終 3.山 4　川 5 readme', '01_序 02_旅 3.山 4　川 5 10-終'],
  ['prefix', '1984 2001年の旅', '1984'],
  ['prefix', 'ch1 ch2', 'ch1'],
  ['both', '1_a1 1_a2 2_b', '1_a1 1_a2'],
  ['both', '1_a1 2_b1', '1_a1 2_b1'],
  ['both', '127_ruby_150 127_ruby_151 53411_txt_43155', '127_ruby_150'],
  ['both', '01_序 851_ruby 02_旅', '01_序 02_旅'],
  ['off', 'ch1 ch2', 'ch1'],
])('%s: %s', (mode, stems, expected) => expect(joined(mode, texts(stems))).toEqual(texts(expected)));

test('only texts join, in either letter case', () => {
  expect(joined('both', ['ch1.txt', 'ch2.TXT', 'ch3.png', 'ch4.zip'])).toEqual(['ch1.txt', 'ch2.TXT']);
});

test('members are in numeric order, however long the numbers', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.bigInt(0n, 10n ** 30n), { minLength: 1 }), (numbers) => {
      const name = (number: bigint) => `ch${number}.txt`;
      const ascending = [...numbers].sort((a, b) => (a < b ? -1 : 1));
      expect(joined('both', numbers.map(name))).toEqual(ascending.map(name));
    }),
    { seed: 3 },
  );
});

test('natural order goes by value, ignores case, keeps a folder together, and is the same for any input order', () => {
  const order = [
    'a/z.txt',
    'a b/a.txt',
    'a.txt',
    'b01.txt',
    'b1.txt',
    'b2.txt',
    'B3.txt',
    'b９.txt',
    'b10.txt',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(order, { minLength: order.length }), (shuffled) => {
      expect(inNaturalOrder(named(shuffled))).toEqual(named(order));
    }),
    { seed: 3 },
  );
});
