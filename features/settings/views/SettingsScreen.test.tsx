import { fireEvent, press, screen, settle, showApp } from '@/test/screens';
import { readFileSync } from 'node:fs';
import { within } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { DEFAULT_SETTINGS, PAGE_COLORS } from '@/lib/settings/schema';
import { PagePreview } from '@/shared/page/PagePreview';
import { failNextPick, offerToPicker } from '@/test/documentPicker';

const previewed = () => jest.mocked(PagePreview).mock.lastCall[0].settings;
const hostViews = (name: string) => screen.root.findAll(({ type }) => type === name);
const slide = (label: string, value: number) => fireEvent(screen.getByLabelText(label), 'valueChange', value);

let library;
const currentSettings = () => library.settings.get();
beforeEach(async () => ({ library } = await showApp('/settings')));

test('a drag shows in the preview at once, and is saved when it ends', async () => {
  fireEvent(screen.getByLabelText('Body size'), 'slidingStart');
  slide('Body size', 24);
  await settle();
  expect([previewed().bodySize, currentSettings().bodySize]).toEqual([24, 18]);
  fireEvent(screen.getByLabelText('Body size'), 'slidingComplete');
  await settle();
  expect([previewed().bodySize, currentSettings().bodySize]).toEqual([24, 24]);
});

test("a screen reader's step, which is no drag, is saved at once", () => {
  slide('Top margin', 40);
  slide('Left margin', 0);
  expect(currentSettings().margins).toEqual({ top: 40, bottom: 16, left: 0, right: 16 });
});

test('the preview shows readings even while the page hides them', () => {
  fireEvent(screen.getByLabelText('Show ruby'), 'valueChange');
  expect([previewed().showRuby, currentSettings().showRuby]).toEqual([true, false]);
});

test('typing a colour under Auto keeps the other as it is shown, not as it was last stored', async () => {
  await press('Dark', 'radio');
  fireEvent.press(within(screen.getByLabelText('Colour scheme')).getByRole('radio', { name: 'Auto' }));
  fireEvent.changeText(screen.getByLabelText('Text colour'), '#2B4162');
  expect(currentSettings()).toMatchObject({
    followsSystemColors: false,
    textColor: '#2B4162',
    bgColor: PAGE_COLORS.light.bgColor,
  });
});

test('steps are exact, and stop at the end of the range', async () => {
  expect(screen.getByRole('button', { name: 'Decrease Character spacing' })).toBeDisabled();
  for (let step = 0; step < 3; step++) await press('Increase Character spacing');
  expect(currentSettings().charSpacing).toBe(0.15);
});

test('every setting but the font and the background can be changed in place', async () => {
  for (const toggle of hostViews('AndroidSwitch')) fireEvent(toggle, 'valueChange');
  for (const slider of hostViews('RNCSlider')) {
    fireEvent(slider, 'valueChange', slider.props.maximumValue);
  }
  for (const name of ['Sepia', 'Tap', 'Right hand', 'Landscape', 'UTF-8', 'Prefix number'])
    await press(name, 'radio');
  const unchanged = Object.keys(DEFAULT_SETTINGS).filter(
    (name) => JSON.stringify(currentSettings()[name]) === JSON.stringify(DEFAULT_SETTINGS[name]),
  );
  expect(unchanged).toEqual(['fontId', 'bgImageUri']);
});

test('a colour is saved once whole, and a wrong one stays in its field with an error', async () => {
  const field = screen.getByLabelText('Text colour');
  fireEvent.changeText(field, ' ２ｂ4162');
  expect(currentSettings().textColor).toBe('#2B4162');
  fireEvent.changeText(field, '#2B41');
  expect(screen.queryByText(/six hex digits/)).toBeNull();
  fireEvent(field, 'blur');
  expect(screen.getByText(/six hex digits/)).toBeTruthy();
  expect(field).toHaveDisplayValue('#2B41');
  expect(currentSettings().textColor).toBe('#2B4162');

  await press('Dark', 'radio');
  expect(field).toHaveDisplayValue(PAGE_COLORS.dark.textColor);
  expect(screen.queryByText(/six hex digits/)).toBeNull();
});

test('colours that are hard to tell apart get a warning', () => {
  fireEvent.changeText(screen.getByLabelText('Background colour'), '#222222');
  expect(screen.getByText(/hard to tell apart/)).toBeTruthy();
});

test('a refused or unusable pick keeps the background, until it is cleared', async () => {
  offerToPicker({ 'paper.png': new Uint8Array(readFileSync('assets/favicon.png')) });
  await press('Choose image');
  const { bgImageUri } = currentSettings();
  expect(bgImageUri).not.toBeNull();

  failNextPick();
  await press('Choose image');
  expect(screen.getByText('The gallery could not be opened')).toBeTruthy();
  await press('OK');
  offerToPicker({ 'paper.png': strToU8('not a picture') });
  await press('Choose image');
  expect(screen.getByText(/not a JPEG, PNG, GIF or WebP image/)).toBeTruthy();
  await press('OK');
  expect(currentSettings().bgImageUri).toBe(bgImageUri);

  await press('Clear image');
  expect(currentSettings().bgImageUri).toBeNull();
});
