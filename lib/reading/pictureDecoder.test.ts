import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime } from 'react-native-worklets';
import { solidPng } from '@/test/books';
import { decodeInBackground } from './pictureDecoder';

// As on a phone, the other thread gets only a worklet's compiled text and the values that it captured.
jest.mock('react-native-worklets', () => {
  const transferred = (value) => {
    if (typeof value !== 'function') return value;
    const captured = Object.entries(value.__closure).map(([name, inner]) => [name, transferred(inner)]);
    const worklet = jest.requireActual('node:vm').runInNewContext(`(${value.__initData.code})`);
    return worklet.bind({ __closure: Object.fromEntries(captured) });
  };
  return {
    createWorkletRuntime: jest.fn(() => ({})),
    runOnRuntimeAsync: async (_runtime, worklet, ...values) => transferred(worklet)(...values),
  };
});

const PHOTOGRAPH = solidPng(1200, 900, [200, 0, 0]);

test('only a large picture starts a thread, where it is decoded to the size asked for', async () => {
  expect((await decodeInBackground(solidPng(40, 30, [0, 0, 0]))).width()).toBe(40);
  expect(createWorkletRuntime).not.toHaveBeenCalled();
  const image = await decodeInBackground(PHOTOGRAPH, 400);
  expect([image.width(), image.height()]).toEqual([400, 300]);
  expect([...image.readPixels().subarray(-4)]).toEqual([200, 0, 0, 255]);
});

test('a picture that is cut short, or that finds no memory, gives null', async () => {
  expect(await decodeInBackground(PHOTOGRAPH.subarray(0, -100))).toBeNull();
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  expect(await decodeInBackground(PHOTOGRAPH)).toBeNull();
});
