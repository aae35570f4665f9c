import { isPunctuation, JOINED, RUBY_REST, RUBY_START } from '../notation/charClasses';
import type { UnitRange } from '../notation/ranges';
import type { Section } from '../notation/section';
import { sharesBlank } from './breakRules';
import { CELL } from './metrics';

/** A section is listed a block at a time, so that one vast paragraph never holds up a page. */
const BLOCK_UNITS = 4096;

/**
 * The units of a block that may be longer or shorter than one cell, in order. Filling a line steps from one
 * to the next, and only counts those between. The block's last unit is always listed.
 */
export interface UnevenUnits extends UnitRange {
  units: ArrayLike<number>;
  /**
   * For each listed unit that starts a ruby base: the largest ruby size, in ticks, at which the ruby does not
   * lengthen the base. 0 for the others.
   */
  evenUpTo: ArrayLike<number>;
}

/** The lists depend on no setting, so a change of size counts the pages again without making them again. */
const listed = new WeakMap<Section, UnevenUnits[]>();

function list(section: Section, start: number): UnevenUnits {
  const last = Math.min(start + BLOCK_UNITS, section.length) - 1;
  const units = [];
  const evenUpTo = [];
  for (let unit = start; (unit = section.skipPlain(unit, last)) < last; unit++) {
    const traits = section.traitsAt(unit) & ~RUBY_REST;
    if (traits < JOINED || (isPunctuation(traits) && !sharesBlank(section, unit, traits))) continue;
    const base = traits & RUBY_START ? section.plainBaseLength(unit) : 0;
    units.push(unit);
    evenUpTo.push(base && Math.floor((base * CELL) / (section.rubyTextLength(unit) || 1)));
    if (base > 0) unit += base - 1;
  }
  units.push(last);
  evenUpTo.push(0);
  return { start, end: last + 1, units: new Int32Array(units), evenUpTo: new Int32Array(evenUpTo) };
}

/** The list for the block that holds a unit. */
export function unevenUnitsAround(section: Section, unit: number): UnevenUnits {
  let blocks = listed.get(section);
  if (!blocks) listed.set(section, (blocks = []));
  const index = Math.floor(unit / BLOCK_UNITS);
  return (blocks[index] ??= list(section, index * BLOCK_UNITS));
}
