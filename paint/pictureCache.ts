import type { SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Pacer } from '../engine/pacing';
import type { PictureFile } from '../engine/source/textPart';
import { decodePicture } from './images';
import type { SkiaApi } from './skia';

/** About 100 MB. Pictures are decoded no larger than the screen, so those of several pages fit. */
const PIXEL_BUDGET = 25_000_000;
/** What a tiny or damaged picture counts as, so that their number is bounded too. */
const LEAST_PIXELS = 4096;

/** Resolves to null for a picture that cannot be drawn. */
type PictureDecoder = (bytes: Uint8Array) => Promise<SkImage | null>;

/** The decoded pictures near the page on screen. */
export class PictureCache {
  private readonly decoded = new LRUCache<string, { image: SkImage | null }>({
    maxSize: PIXEL_BUDGET,
    sizeCalculation: ({ image }) => Math.max(LEAST_PIXELS, image ? image.width() * image.height() : 0),
    dispose: ({ image }) => image?.dispose(),
  });
  /** Decoding a photograph takes tens of megabytes. */
  private readonly oneAtATime = pLimit(1);

  constructor(
    skia: SkiaApi,
    private readonly pacer: Pacer,
    private readonly decode: PictureDecoder = async (bytes) => decodePicture(skia, bytes),
  ) {}

  /** Null for a picture that is damaged, and undefined for one that is not loaded. */
  get({ name }: PictureFile): SkImage | null | undefined {
    return this.decoded.get(name)?.image;
  }

  /** Loads a page's pictures. Null if they are all here. */
  prepare(files: PictureFile[]): Promise<void> | null {
    const missing = files.filter((file) => this.get(file) === undefined);
    if (missing.length === 0) return null;
    return this.oneAtATime.map(missing, (file) => this.load(file)).then(() => undefined);
  }

  /** Frees the pictures, those that are still loading too. */
  dispose(): void {
    void this.oneAtATime(() => this.decoded.clear());
  }

  private async load(file: PictureFile): Promise<void> {
    if (this.decoded.has(file.name)) return;
    const image = await file
      .read(this.pacer)
      .then(this.decode)
      .catch(() => null);
    this.decoded.set(file.name, { image });
  }
}
