import en from './en.json';
import { formatMoment } from './formatMoment';
import ja from './ja.json';
import { translate } from './translate';

function slotsIn(strings: object | string): unknown {
  if (typeof strings === 'string') return (strings.match(/\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, slotsIn(value)]));
}

test('both languages take the same values', () => {
  expect(slotsIn(ja)).toEqual(slotsIn(en));
});

test('a value stays literal', () => {
  const name = "$& $1 {name} {entries} $'";
  expect(translate('en', 'fonts.deleteNamed', { name })).toBe(`Delete ${name}`);
});

test('a refusal names its limit', () => {
  expect(translate('en', 'refusal.textTooLarge')).toContain('100 MB');
  expect(translate('ja', 'refusal.fileTooLarge')).toContain('200 MB');
  expect(translate('en', 'refusal.tooManyEntries')).toContain('20,000');
});

test.each([
  [['de', 'ja', 'en'], '本棚'],
  [['en', 'ja'], 'Library'],
  [['fr'], 'Library'],
])('a device that speaks %j says %s', (codes, title) => {
  jest.isolateModules(() => {
    jest.doMock('expo-localization', () => ({
      getLocales: () => codes.map((languageCode) => ({ languageCode })),
    }));
    expect(jest.requireActual('./strings').t('library.title')).toBe(title);
  });
});

test.each([
  [new Date(2025, 2, 1, 0, 5), 'Today 00:05'],
  [new Date(2025, 1, 28, 23, 59), 'Yesterday 23:59'],
  [new Date(2025, 0, 9, 8, 0), 'Jan 9, 08:00'],
  [new Date(2024, 11, 31, 8, 0), 'Dec 31, 2024'],
])('%s is shown as %s', (moment, text) => {
  expect(formatMoment(moment.toISOString(), new Date(2025, 2, 1, 9, 0))).toBe(text);
});
