import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { PictureSize } from '@/engine/source/textPart';

/** Given as text, since a worker's own file could not be fetched once the network has gone. */
const WORKER = `onmessage = async ({ data: { bytes, width, height } }) => {
  try {
    const options = { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' };
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    context.drawImage(await createImageBitmap(new Blob([bytes]), options), 0, 0, width, height);
    const { buffer } = context.getImageData(0, 0, width, height).data;
    postMessage(buffer, [buffer]);
  } catch {
    postMessage(null);
  }
}`;

/** Skia has one thread in a browser, so the browser's own decoder does the work in a worker. */
export async function decodeOffThread(bytes: Uint8Array, size: PictureSize): Promise<SkImage | null> {
  const url = URL.createObjectURL(new Blob([WORKER], { type: 'text/javascript' }));
  const worker = new window.Worker(url);
  try {
    const pixels = await new Promise<ArrayBuffer | null>((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = reject;
      worker.postMessage({ bytes, ...size });
    });
    const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return (
      pixels && Skia.Image.MakeImage(format, Skia.Data.fromBytes(new Uint8Array(pixels)), 4 * size.width)
    );
  } finally {
    worker.terminate();
    URL.revokeObjectURL(url);
  }
}
