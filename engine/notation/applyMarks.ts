import { takesDot as isDotted } from './charClasses';
import type { Section } from './section';

export const takesDot = (section: Section, unit: number): boolean =>
  isDotted(section.codeAt(unit), section.kindAt(unit));
