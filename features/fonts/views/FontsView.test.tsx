import { press, screen, showApp } from '@/test/screens';
import { readFileSync } from 'node:fs';
import { offerToPicker } from '@/test/documentPicker';

const font = new Uint8Array(
  readFileSync('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
);

test('a font is imported, offered, used and deleted', async () => {
  await showApp('/fonts');
  offerToPicker({ '明朝 $&.ttf': font });
  await press('Import font file');
  expect(screen.getByText('“明朝 $&” is ready to use')).toBeTruthy();
  await press('Use this font');
  expect(screen.getByRole('radio', { name: '明朝 $&' })).toBeChecked();

  await press('Delete 明朝 $&');
  await press('Delete');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'Noto Serif JP' })).toBeChecked();
});

test('a font that is not taken up stays in the list, and the choice is unchanged', async () => {
  await showApp('/fonts');
  await press('Noto Sans JP', 'radio');
  offerToPicker({ '楷書.ttf': font });
  await press('Import font file');
  await press('Not now');
  expect(screen.getByRole('radio', { name: '楷書' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Noto Sans JP' })).toBeChecked();
});

test('a file that only begins like a font is refused', async () => {
  await showApp('/fonts');
  offerToPicker({ 'cut.ttf': font.slice(0, 64) });
  await press('Import font file');
  expect(screen.getByText('This file is not a usable .ttf or .otf font')).toBeTruthy();
  await press('OK');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
