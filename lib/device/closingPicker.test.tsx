import { press, screen, showApp } from '@/test/screens';
import { offerToPicker } from '@/test/documentPicker';

/**
 * On iOS the document picker answers from its delegate, without waiting until it has slid away. React Native's
 * `Modal` asks UIKit to present it once and never again, and UIKit refuses while another view controller is
 * leaving. A refusal is ready within that time, so here no `Modal` ever shows.
 */
jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: () => null }));

test('a refusal that is ready while the picker is still closing is shown', async () => {
  await showApp();
  offerToPicker({ 'empty.txt': new Uint8Array() });
  await press('Open file');
  expect(screen.getByText('This file is empty')).toBeTruthy();
  await press('OK');
  expect(screen.queryByText('This file is empty')).toBeNull();
});
