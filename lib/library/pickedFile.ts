/** A file handed over by a picker or by another app. */
export interface PickedFile {
  /** Its path in the set, separated by '/'. Only ever shown and compared. */
  name: string;
  /** Its length in bytes. */
  size: number;
  /**
   * Files are read only when needed and are copied in the background, so this must keep working after
   * `importFiles` has returned, until the next pick.
   */
  read(): Promise<Uint8Array>;
}
