/** How far a paragraph's lines stand from the ends of the page, in cells, before the half-line cap. */
export interface Indentation {
  first: number;
  wrapped: number;
  /** Null unless the text is set from the bottom. */
  raise: number | null;
  /** What is left empty at the foot of lines that are still set from the top. */
  foot: number;
}

export const FLUSH: Indentation = { first: 0, wrapped: 0, raise: null, foot: 0 };

export type BlockKind = 'indent' | 'raise';

/** The indent block and the raise block in force, each with the offset of the annotation that opened it. */
export interface Blocks {
  indent?: Pick<Indentation, 'first' | 'wrapped'> & { opener: number };
  raise?: Pick<Indentation, 'raise' | 'foot'> & { opener: number };
}

/** The blocks that one annotation opens. */
export function blocksStartedBy(amounts: Partial<Indentation>, opener: number): Blocks {
  const { first = 0, wrapped = first, raise = null, foot = 0 } = amounts;
  const blocks: Blocks = {};
  if ('first' in amounts || 'wrapped' in amounts) blocks.indent = { first, wrapped, opener };
  if ('raise' in amounts || 'foot' in amounts) blocks.raise = { raise, foot, opener };
  return blocks;
}

export function indentationOf({ indent, raise }: Blocks): Indentation {
  const [top, bottom] = [indent ?? FLUSH, raise ?? FLUSH];
  return { first: top.first, wrapped: top.wrapped, raise: bottom.raise, foot: bottom.foot };
}
