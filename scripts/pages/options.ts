import { isDeepStrictEqual, parseArgs } from 'node:util';
import { divideScreen } from '../../engine/layout/chrome';
import { areaFor, pageGeometry, type PageGeometry } from '../../engine/layout/geometry';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../lib/settings/schema';

const PHONE = { x: 0, y: 0, width: 390, height: 844 };

export const USAGE =
  'Usage: npm run -s pages -- [--chars N] [--lines N] [--set KEY=VALUE]... [--entry NAME] [--find TEXT] [--png DIR [--page N]] FILE...';

export interface DumpOptions {
  files: string[];
  settings: Settings;
  screen: { width: number; height: number };
  geometry: PageGeometry;
  entry?: string;
  query?: string;
  pngFolder?: string;
  onlyPage?: number;
}

function count(name: string, text: string | undefined): number | undefined {
  if (text !== undefined && !/^[1-9]\d*$/.test(text))
    throw new Error(`--${name} takes a whole number from 1`);
  return text === undefined ? undefined : Number(text);
}

function valueOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** `margins.top=0` sets one margin, and `margins=0` all four. */
function withSetting(settings: Settings, assignment: string): Settings {
  const [, key, side, text] = /^(\w+)(?:\.(\w+))?=(.*)$/s.exec(assignment) ?? [];
  let value = valueOf(text);
  if (key === 'margins' && side) value = { ...settings.margins, [side]: value };
  else if (key === 'margins' && typeof value === 'number')
    value = { top: value, bottom: value, left: value, right: value };
  const changed = settingsSchema.parse({ ...settings, [key]: value });
  if (!key || !isDeepStrictEqual(changed[key as keyof Settings], value))
    throw new Error(`Not a valid setting: ${assignment}`);
  return changed;
}

export function readOptions(args: string[]): DumpOptions {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      chars: text,
      lines: text,
      entry: text,
      find: text,
      png: text,
      page: text,
      set: { ...text, multiple: true },
    },
  });
  if (positionals.length === 0) throw new Error('No FILE was given');
  const settings = (values.set ?? []).reduce(withSetting, DEFAULT_SETTINGS);
  const [chars, lines] = [count('chars', values.chars), count('lines', values.lines)];
  const phonePage = divideScreen(PHONE, settings).page;
  const fitted = areaFor(chars ?? 1, lines ?? 1, settings);
  const screen = {
    width: lines ? fitted.width : PHONE.width,
    height: chars ? fitted.height + PHONE.height - phonePage.height : PHONE.height,
  };
  const geometry = pageGeometry(divideScreen({ ...PHONE, ...screen }, settings).page, settings);
  const onlyPage = count('page', values.page);
  return {
    files: positionals,
    settings,
    screen,
    geometry,
    entry: values.entry,
    query: values.find,
    pngFolder: values.png,
    onlyPage,
  };
}
