/** A phone's storage, with the faults that it can have. */
export class Device {
  values = new Map<string, string>();
  /** By URI. */
  files = new Map<string, Uint8Array>();
  /** Keys and URIs whose reading fails. */
  unreadable = new Set<string>();
  /** Decides each write, given its number from 1 and its key or URI. */
  failsWrite: (number: number, target: string) => boolean = () => false;
  /** Lets a test hold a write of AsyncStorage back. */
  beforeSetItem: () => Promise<unknown> = async () => {};
  /** The key or URI of each write so far. */
  writes: string[] = [];
  hashedBytes = 0;
  bytesRead = 0;
  /** Each `File` and `Directory` parses a URL in JavaScript, so thousands in one call freeze a phone. */
  pathsParsed = 0;
  /** The questions to another Android app that held the JavaScript thread until it answered. */
  blockingQueries = 0;
  /** iOS keeps what has passed through a file handle until JavaScript is idle. */
  unfreedBytes = 0;

  reset(): void {
    Object.assign(this, new Device());
  }

  /** Ends every fault, and starts counting afresh. */
  mend(): void {
    Object.assign(this, new Device(), { values: this.values, files: this.files });
  }

  /** Whether a write goes through. */
  accepts(target: string): boolean {
    return !this.failsWrite(this.writes.push(target), target);
  }

  filesIn(folder: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.includes(`/${folder}/`));
  }
}
