import type { Face } from './face';

/** A page is painted again whenever a load ends, so retrying at once would never stop. */
const RETRY_AFTER_MS = 1000;

/** A bundled font that is loaded only when a page needs it. */
export class FallbackFont {
  face: Face | null = null;
  private loading: Promise<void> | null = null;
  private failedAt = -Infinity;

  /** `serves` says which characters are looked for in it. */
  constructor(
    private readonly loadFace: () => Promise<Face>,
    readonly serves: (character: string) => boolean,
  ) {}

  /** Never rejects. Null if the font is here, or has only just failed. */
  load(): Promise<void> | null {
    if (this.face || performance.now() < this.failedAt + RETRY_AFTER_MS) return null;
    return (this.loading ??= this.loadFace().then(
      (face) => void (this.face = face),
      () => {
        this.loading = null;
        this.failedAt = performance.now();
      },
    ));
  }
}
