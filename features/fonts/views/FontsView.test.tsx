import { press, screen, showApp } from '@/test/screens';
import { readFileSync } from 'node:fs';
import { BUILTIN_FONT_ID } from '@/lib/settings/schema';
import { currentSettings } from '@/lib/settings/store';
import { offerToPicker } from '@/test/documentPicker';

const font = new Uint8Array(
  readFileSync('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
);

test('a font is imported, chosen and deleted', async () => {
  await showApp('/fonts');
  offerToPicker({ '明朝 $&.ttf': font });
  await press('Import font file');
  await press('明朝 $&', 'radio');
  expect(currentSettings().fontId).not.toBe(BUILTIN_FONT_ID);

  await press('Delete 明朝 $&');
  await press('Delete');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  expect(screen.getByRole('radio', { name: 'Noto Serif JP' })).toBeChecked();
});

test('a file that only begins like a font is refused', async () => {
  await showApp('/fonts');
  offerToPicker({ 'cut.ttf': font.slice(0, 64) });
  await press('Import font file');
  expect(screen.getByText('This file is not a usable .ttf or .otf font')).toBeTruthy();
  await press('OK');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});
