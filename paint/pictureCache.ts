import type { SkImage } from '@shopify/react-native-skia';
import type { Pacer } from '../engine/pacing';
import type { PictureFile } from '../engine/source/textPart';
import { decodePicture } from './images';
import type { SkiaApi } from './skia';

/** About 100 MB once decoded. The pictures of the page being painted are kept whatever their size. */
const PIXEL_BUDGET = 25_000_000;
const MOST_PICTURES = 64;

/** The decoded pictures near the page on screen. The one used longest ago goes first. */
export class PictureCache {
  private readonly images = new Map<string, SkImage | null>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly pacer: Pacer,
  ) {}

  /** Null for a picture that is damaged, and undefined for one that is not loaded. */
  get({ name }: PictureFile): SkImage | null | undefined {
    const image = this.images.get(name);
    if (image !== undefined && this.images.delete(name)) this.images.set(name, image);
    return image;
  }

  /** Loads a page's pictures. Null if they are all here. */
  prepare(files: PictureFile[]): Promise<void> | null {
    return files.every((file) => this.get(file) !== undefined) ? null : this.load(files);
  }

  dispose(): void {
    for (const image of this.images.values()) image?.dispose();
    this.images.clear();
  }

  private async load(files: PictureFile[]): Promise<void> {
    const wanted = new Map(files.map((file) => [file.name, file]));
    const read = new Map<string, Uint8Array | null>();
    // Another page may load meanwhile and push one of these out, so look again until all are in hand.
    for (let file; (file = files.find(({ name }) => !this.images.has(name) && !read.has(name)));) {
      read.set(file.name, await file.read(this.pacer).catch(() => null));
    }
    for (const [name, bytes] of read) {
      if (!this.images.has(name)) this.images.set(name, bytes && decodePicture(this.skia, bytes));
    }
    const pixelsOf = (image: SkImage | null): number => (image ? image.width() * image.height() : 0);
    let pixels = [...this.images.values()].reduce((sum, image) => sum + pixelsOf(image), 0);
    for (const [name, image] of this.images) {
      if (pixels <= PIXEL_BUDGET && this.images.size <= MOST_PICTURES) break;
      if (wanted.has(name)) continue;
      pixels -= pixelsOf(image);
      image?.dispose();
      this.images.delete(name);
    }
  }
}
