import { fireEvent, press, screen, settle, showApp } from '@/test/screens';
import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import { DEFAULT_SETTINGS, PAGE_COLORS } from '@/lib/settings/schema';
import { currentSettings, saveSettings } from '@/lib/settings/store';
import { PagePreview } from '@/shared/page/PagePreview';
import { failNextPick, offerToPicker } from '@/test/documentPicker';

const previewed = () => jest.mocked(PagePreview).mock.lastCall[0].settings;
const hostViews = (name: string) => screen.root.findAll(({ type }) => type === name);
const slide = (label: string, value: number) => fireEvent(screen.getByLabelText(label), 'valueChange', value);

beforeEach(async () => {
  await saveSettings(DEFAULT_SETTINGS);
  await showApp('/settings');
});

test('a drag shows in the preview at once, and is saved when it pauses', async () => {
  slide('Body size', 24);
  expect([previewed().bodySize, currentSettings().bodySize]).toEqual([24, 18]);
  await settle();
  expect(currentSettings().bodySize).toBe(24);
});

test('leaving in the middle of a drag saves it', () => {
  slide('Top margin', 40);
  slide('Left margin', 0);
  screen.unmount();
  expect(currentSettings().margins).toEqual({ top: 40, bottom: 16, left: 0, right: 16 });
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
  for (const name of ['Sepia', 'Tap', 'Landscape', 'UTF-8', 'Prefix number']) await press(name, 'radio');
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
