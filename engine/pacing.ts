const SLICE_MS = 5;

export class Cancelled extends Error {}

/** Cuts long work into slices, so that the interface is served between them. */
export class Pacer {
  private sliceEnd = performance.now() + SLICE_MS;
  private cancelled = false;

  /** `rest` hands the thread back to its host. Without one, the work runs straight through. */
  constructor(private readonly rest?: () => Promise<void>) {}

  /** Lets other work run if this slice is spent. Throws `Cancelled` once the work is no longer wanted. */
  async breathe(): Promise<void> {
    if (this.rest && performance.now() >= this.sliceEnd) {
      await this.rest();
      this.startSlice();
    }
    if (this.cancelled) throw new Cancelled();
  }

  /** For work that begins after a pause, which would otherwise find its slice spent and rest at once. */
  startSlice(): void {
    this.sliceEnd = performance.now() + SLICE_MS;
  }

  cancel(): void {
    this.cancelled = true;
  }
}
