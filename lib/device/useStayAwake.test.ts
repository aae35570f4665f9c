import { renderHook } from '@testing-library/react-native';
import { moveAppTo, settle } from '@/test/appState';
import { implementNative } from '@/test/nativeModule';
import { useStayAwake } from './useStayAwake';

const heldTags = new Set<string>();
implementNative('expo-keep-awake/src/ExpoKeepAwake', {
  activate: async (tag: string) => void heldTags.add(tag),
  deactivate: async (tag: string) => void heldTags.delete(tag),
});

async function isAwake(): Promise<boolean> {
  await settle();
  return heldTags.size > 0;
}

test('holds the screen awake only while active and mounted', async () => {
  const { rerender, unmount } = renderHook(useStayAwake, { initialProps: false });
  expect(await isAwake()).toBe(false);
  rerender(true);
  expect(await isAwake()).toBe(true);
  rerender(false);
  expect(await isAwake()).toBe(false);
  rerender(true);
  expect(await isAwake()).toBe(true);
  unmount();
  expect(await isAwake()).toBe(false);
});

test('lets go in the background, and takes hold again on return', async () => {
  renderHook(() => useStayAwake(true));
  await moveAppTo('background');
  expect(await isAwake()).toBe(false);
  await moveAppTo('active');
  expect(await isAwake()).toBe(true);
});
