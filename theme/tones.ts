import { createContext, use } from 'react';

const day = {
  canvas: '#F4F2ED',
  surface: '#FFFFFF',
  well: '#F1EEE8',
  edge: '#E2DED5',
  inkStrong: '#1A1918',
  inkBody: '#47443F',
  inkQuiet: '#6A665F',
  /** For chevrons and outlines. Too pale for text. */
  inkFaint: '#8A857C',
  vermilion: '#B53A22',
  /** On a fill of `vermilion`. */
  onFill: '#FFFFFF',
  /** The main button. A light one would glare at night. */
  button: '#1A1918',
  onButton: '#FFFFFF',
  knob: '#FFFFFF',
  veil: '#1A191866',
};

type Tones = typeof day;

const night: Tones = {
  canvas: '#121110',
  surface: '#201E1C',
  well: '#2D2A27',
  edge: '#3A3733',
  inkStrong: '#F1EDE6',
  inkBody: '#CFCAC1',
  inkQuiet: '#A39E95',
  inkFaint: '#7D786F',
  vermilion: '#EE8469',
  onFill: '#171513',
  button: '#55504A',
  onButton: '#F1EDE6',
  knob: '#F1EDE6',
  veil: '#00000099',
};

export const TONES = { day, night };

export const TEXT_TONES = ['inkStrong', 'inkBody', 'inkQuiet', 'vermilion'] as const;
export type TextTone = (typeof TEXT_TONES)[number] | 'onFill' | 'onButton';

export const TonesContext = createContext(day);

/** The interface's colours, for day or night. */
export function useTones(): Tones {
  return use(TonesContext);
}
