import * as fc from 'fast-check';
import { fileOf } from '../../test/sourceFiles';
import { setOfFiles, worksIn } from './fileSet';
import { inNaturalOrder } from './naturalOrder';
import { sequencesAmong, type SequenceMode } from './sequence';

const named = (names: string[]) => names.map((name) => ({ name }));

/** The sequence round the first of the names. */
function joined(mode: SequenceMode, names: string[]): string[] {
  const files = named(names);
  const members = sequencesAmong(files, mode).find((group) => group.includes(files[0])) ?? [files[0]];
  return members.map(({ name }) => name);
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
  ['both', '9_ruby_8(1) 7_txt_6(1) 9_ruby_8(2) 5_rubyのコピー', '9_ruby_8(1)'],
  ['both', '第12話　春 第3話 ４話「夏」 第1章', '第3話 ４話「夏」 第12話　春'],
  ['both', '第百一回 第二十回 九回 第一〇回 第千回 第11回', '九回 第一〇回 第11回 第二十回 第百一回 第千回'],
  ['both', '第弐話 第拾壱話 第零話 第四話', '第零話 第弐話 第四話 第拾壱話'],
  ['both', '２＿旅 １－序 ３．終', '１－序 ２＿旅 ３．終'],
  ['both', '一の宿 二の宿', '一の宿'],
  ['suffix', '第1巻 第2巻', '第1巻'],
  ['both', '120冬 007春 030秋 45夏 1984年', '007春 030秋 120冬'],
  ['both', '120冬 130秋', '120冬'],
  ['both', '00序 01_春 100_冬', '00序 01_春 100_冬'],
  ['both', '8 7.5 7 7.25', '7 7.25 7.5 8'],
  ['both', 'ep8 ep７．５ ep7', 'ep7 ep７．５ ep8'],
  ['both', '第8話 第7.5話 第7話', '第7話 第7.5話 第8話'],
  ['both', 'ep1.10 ep2.1 ep1.9 ep1.1', 'ep1.1 ep1.9 ep1.10 ep2.1'],
  ['both', '1.春 2.100日目 3.秋', '1.春 2.100日目 3.秋'],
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

test('each choice of a set is in exactly one work, whatever the order of the files', () => {
  const piece = fc.constantFrom('1', '2', '01', '10', '.5', '_', '第', '話', '十', 'a', 'b/');
  const name = fc.array(piece, { minLength: 1, maxLength: 4 }).map((pieces) => `${pieces.join('')}.txt`);
  const worksOf = (names: string[]) =>
    worksIn(setOfFiles(names.map((path) => fileOf(path, ''))), 'both').map((work) =>
      work.map((entry) => entry.name),
    );
  fc.assert(
    fc.property(fc.uniqueArray(name, { minLength: 2, maxLength: 12 }), (names) => {
      expect(worksOf(names).flat().sort()).toEqual([...names].sort());
      expect(worksOf([...names].reverse())).toEqual(worksOf(names));
    }),
    { seed: 3, numRuns: 500 },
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
    'b10話.txt',
    'b10.5.txt',
    'b11.txt',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(order, { minLength: order.length }), (shuffled) => {
      expect(inNaturalOrder(named(shuffled))).toEqual(named(order));
    }),
    { seed: 3 },
  );
});
