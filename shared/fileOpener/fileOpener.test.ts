import { router } from 'expo-router';
import { FileOpener } from './fileOpener';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

test('a font from another app leads to the Fonts screen, which is told to offer it', async () => {
  await new FileOpener().open(async () => ({ kind: 'font', fontId: '12-ab' }));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/fonts', params: { added: '12-ab' } });
});
