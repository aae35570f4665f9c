import { naturalKey, numberKey, sortedByKey } from './naturalOrder';
import { baseNameOf, folderOf, isTextName } from './paths';

export type SequenceMode = 'off' | 'suffix' | 'prefix' | 'both';

/** Names in one folder join when their `family` is the same. */
interface Numbering {
  family: string;
  digits: string;
}

/** Aozora Bunko's download names, whose numbers are catalogue ids. */
const CATALOGUE_NAME = /^\d+_(?:ruby|txt)(?:_\d+)?$/i;

function suffixNumbering(stem: string): Numbering | null {
  const match = /^(.*[^0-9０-９])([0-9０-９]+)$/.exec(stem);
  return match && { family: match[1], digits: match[2] };
}

function prefixNumbering(stem: string): Numbering | null {
  const digits = /^[0-9０-９]+/.exec(stem)?.[0];
  if (!digits) return null;
  const rest = stem.slice(digits.length);
  // After a separator the rest is a chapter's own title, and need not be the same.
  return { family: /^[ \u3000_.-]/.test(rest) ? '' : rest, digits };
}

const PATTERNS: Record<SequenceMode, (typeof suffixNumbering)[]> = {
  off: [],
  suffix: [suffixNumbering],
  prefix: [prefixNumbering],
  both: [suffixNumbering, prefixNumbering],
};

/** The texts that are read as one work with `opened`, itself included, in numeric order. */
export function sequenceAround<T extends { name: string }>(
  opened: T,
  siblings: readonly T[],
  mode: SequenceMode,
): T[] {
  const folder = folderOf(opened.name);
  for (const pattern of PATTERNS[mode]) {
    const numberingOf = ({ name }: T) => {
      if (!isTextName(name) || folderOf(name) !== folder) return null;
      const stem = baseNameOf(name).slice(0, -'.txt'.length);
      return CATALOGUE_NAME.test(stem) ? null : pattern(stem);
    };
    const family = numberingOf(opened)?.family;
    if (family === undefined) continue;
    const members = siblings.flatMap((entry) => {
      const numbering = numberingOf(entry);
      return numbering?.family === family ? [{ entry, name: entry.name, digits: numbering.digits }] : [];
    });
    if (members.length < 2) continue;
    return sortedByKey(members, ({ digits, name }) => numberKey(digits) + naturalKey(name)).map(
      ({ entry }) => entry,
    );
  }
  return [opened];
}
