import { readFileSync } from 'node:fs';
import { BUILT_IN_FONT, EMOJI_FONT, SPARE_FONT, startHeadless } from '../scripts/pages/headless';
import { Face } from './face';
import { Pens } from './pens';
import { Typefaces } from './typefaces';

let skia, builtIn, loaders;
const faceAt = (path) => new Face(skia, readFileSync(path));

beforeAll(async () => {
  ({ skia } = await startHeadless());
  builtIn = faceAt(BUILT_IN_FONT);
});
beforeEach(() => {
  jest.restoreAllMocks();
  loaders = {
    spare: jest.fn(async () => faceAt(SPARE_FONT)),
    emoji: jest.fn(async () => faceAt(EMOJI_FONT)),
  };
});

const tableAt = (font, tag) => font.readUInt32BE(font.indexOf(tag) + 8);

/** The spare font, with no contours left in one glyph. */
function fontWithout(character) {
  const font = readFileSync(SPARE_FONT);
  const { id } = new Face(skia, font).glyph(character);
  font.writeInt16BE(0, tableAt(font, 'glyf') + font.readUInt32BE(tableAt(font, 'loca') + 4 * id));
  return font;
}

/** The built-in font on a system that draws, for a character that it lacks, what `systemGlyph` gives. */
function builtInOn(systemGlyph) {
  const face = faceAt(BUILT_IN_FONT);
  const shape = face.shape.bind(face);
  face.shape = (text, ...rest) => shape(face.has(text) ? text : systemGlyph(text), ...rest);
  return face;
}

/** iOS's LastResort font has one sign for each Unicode block. */
const signOfBlock = (text) => (text > '\u{100000}' ? '私' : text >= '\u{20000}' ? '字' : '絵');

test.each([
  ['cut in half', 'cutShort', (font) => font.subarray(0, font.length >> 1)],
  ['short of its last bytes', 'cutShort', (font) => font.subarray(0, -8)],
  ['cut inside its directory', 'cutShort', (font) => font.subarray(0, 40)],
  ['zeroed after its header', 'damagedFile', (font) => font.fill(0, 12)],
  ['that is something else', undefined, (font) => font.subarray(9)],
])('a font %s is refused', (_name, detail, spoil) => {
  expect(() => new Face(skia, spoil(readFileSync(EMOJI_FONT)))).toThrow(
    expect.objectContaining({ reason: 'notFont', detail }),
  );
});

test('a letter with an empty outline is drawn by the next font, and a space is not', () => {
  const chosen = new Face(skia, fontWithout('霧'));
  const typefaces = new Typefaces(builtIn, chosen, loaders);
  const isChosen = (character) => typefaces.faceOf(character, false) === chosen;
  expect([...'雨一。＿ 　'].filter((character) => !isChosen(character))).toEqual([]);
  expect(typefaces.faceOf('霧', false) === builtIn).toBe(true);
});

test.each([
  ['あ♨\u200b', 0, 0],
  ['⅓', 1, 0],
  ['🐈', 0, 1],
])('%s loads the spare font %i times and the emoji font %i', async (text, spare, emoji) => {
  const typefaces = new Typefaces(builtIn, null, loaders);
  await typefaces.prepare([...text]);
  expect(typefaces.prepare([...text])).toBeNull();
  expect(typefaces.faceOf([...text][0], false) !== null).toBe(true);
  expect([loaders.spare.mock.calls.length, loaders.emoji.mock.calls.length]).toEqual([spare, emoji]);
});

test("an emoji that the system has loads no font, and iOS's sign for a missing character does not count", async () => {
  const phone = builtInOn((text) => (text === '🐈' ? '猫' : signOfBlock(text)));
  const typefaces = new Typefaces(phone, null, loaders);
  expect(await typefaces.canDraw('🐈')).toBe(true);
  expect(loaders.emoji).not.toHaveBeenCalled();
  expect(await typefaces.canDraw('\u{20000}')).toBe(false);
});

test('a combining mark that no font has adds no box', () => {
  const typefaces = new Typefaces(builtIn, null, loaders);
  const widthOf = (text) => typefaces.shape(text, false, new Pens(skia, '#000000'), 0).width;
  expect(widthOf('1\ufe0f\u20e3')).toBe(widthOf('1'));
});

test('a fallback font that failed is tried again later, and then replaces the geta', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  loaders.spare.mockRejectedValueOnce(new Error('busy'));
  const typefaces = new Typefaces(builtIn, null, loaders);
  const drawing = () => typefaces.shape('⅓', false, new Pens(skia, '#000000'), 0).picture;
  expect(await typefaces.canDraw('⅓')).toBe(false);
  expect(typefaces.prepare(['⅓'])).toBeNull();
  const geta = drawing();
  now.mockReturnValue(5000);
  expect(await typefaces.canDraw('⅓')).toBe(true);
  expect(drawing() === geta).toBe(false);
});
