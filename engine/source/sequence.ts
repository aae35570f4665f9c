import { groupedBy } from './groupedBy';
import { naturalKey, numberKey, sortedByKey, withHalfWidthNumbers } from './naturalOrder';
import { KANJI_NUMERALS, valueOfNumeral } from './numerals';
import { chapterNameOf, folderOf, isTextName } from './paths';

export type SequenceMode = 'off' | 'suffix' | 'prefix' | 'both';

/** The number in a file's name. Two names in one folder join when they have a family in common. */
interface Numbering {
  whole: string;
  /** The 5 of 10.5. */
  fraction: string;
  families: string[];
}

/** Made for the names of one folder, since a name may join only because of its neighbours. */
type Pattern = (stems: readonly string[]) => (stem: string) => Numbering | null;

/** Aozora Bunko's download names, whose numbers are catalogue ids. A browser may have added " (1)". */
const CATALOGUE_NAME = /^\d+_(?:ruby|txt)(?![a-z])/i;
const CLOSING_NUMBER = /(?<!\d)(\d+)(?:\.(\d+))?$/;
const LEADING_NUMBER = /^(\d+)(?:\.(\d+))?/;
const COUNTED_NUMBER = new RegExp(`^第?(?:(\\d+)(?:\\.(\\d+))?|([${KANJI_NUMERALS}]+))([話章回巻部節])`);
const SEPARATOR = /^[ \u3000_＿.－-]/;

const stemOf = (name: string): string => withHalfWidthNumbers(chapterNameOf(name));

const suffixPattern: Pattern = () => (stem) => {
  const match = CLOSING_NUMBER.exec(stem);
  if (!match || match.index === 0) return null;
  return { whole: match[1], fraction: match[2] ?? '', families: [stem.slice(0, match.index)] };
};

const prefixPattern: Pattern = (stems) => {
  const paddedWidths = new Set(stems.map((stem) => /^0\d+/.exec(stem)?.[0].length));
  return (stem) => {
    const [leading, counted] = [LEADING_NUMBER.exec(stem), COUNTED_NUMBER.exec(stem)];
    const number = counted ?? leading;
    if (!number) return null;
    const [, digits, fraction = '', kanji, counter] = number;
    const families = counted ? [`counter ${counter}`] : [];
    if (leading && !counted) {
      // After a separator comes the chapter's own title, which need not be the same.
      const isTitled = SEPARATOR.test(stem.slice(digits.length));
      families.push(`rest ${stem.slice(leading[0].length)}`, ...(isTitled ? ['rest '] : []));
    }
    if (leading && paddedWidths.has(digits.length)) families.push(`width ${digits.length}`);
    return { whole: digits ?? String(valueOfNumeral(kanji)), fraction, families };
  };
};

/** A name that one pattern has joined is not offered to the next. */
const PATTERNS: Record<SequenceMode, Pattern[]> = {
  off: [],
  suffix: [suffixPattern],
  prefix: [prefixPattern],
  both: [suffixPattern, prefixPattern],
};

/** Merges the families that share a member: `00序`, `01_嵐` and `100_朝` are one sequence. */
function kinOf<T extends Numbering>(numbered: readonly T[]): T[][] {
  const unvisited = groupedBy(numbered, ({ families }) => families);
  const groups: T[][] = [];
  for (const founders of unvisited.values()) {
    const kin = new Set(founders);
    for (const { families } of kin) {
      for (const family of families) {
        unvisited.get(family)?.forEach((member) => kin.add(member));
        unvisited.delete(family);
      }
    }
    groups.push([...kin]);
  }
  return groups;
}

function inNumericOrder<T extends Numbering & { name: string }>(members: readonly T[]): T[] {
  // As decimals 1.1 and 1.10 would be the same number, so there the point divides chapter from section.
  const fractions = new Set(members.map(({ fraction }) => fraction));
  const countsSections = fractions.has('1') && fractions.has('10');
  return sortedByKey(
    members,
    ({ whole, fraction, name }) =>
      `${numberKey(whole)}${countsSections ? numberKey(fraction) : fraction}\0${naturalKey(name)}`,
  );
}

/** The groups of two or more texts that are read as one work, each in numeric order. No text is in two. */
export function sequencesAmong<T extends { name: string }>(files: readonly T[], mode: SequenceMode): T[][] {
  const sequences: T[][] = [];
  const texts = files.filter(({ name }) => isTextName(name));
  for (const siblings of groupedBy(texts, ({ name }) => [folderOf(name)]).values()) {
    let unjoined = siblings
      .map((file) => ({ file, stem: stemOf(file.name) }))
      .filter(({ stem }) => !CATALOGUE_NAME.test(stem));
    for (const pattern of PATTERNS[mode]) {
      if (unjoined.length < 2) break;
      const numberingOf = pattern(unjoined.map(({ stem }) => stem));
      const numbered = unjoined.flatMap(({ file, stem }) => {
        const numbering = numberingOf(stem);
        return numbering ? [{ file, name: file.name, ...numbering }] : [];
      });
      const found = kinOf(numbered).filter((members) => members.length > 1);
      for (const members of found) sequences.push(inNumericOrder(members).map(({ file }) => file));
      const joined = new Set(found.flat().map(({ file }) => file));
      unjoined = unjoined.filter(({ file }) => !joined.has(file));
    }
  }
  return sequences;
}
