/** Why a file is not opened. Each is the key of a message under `refusal` in the strings. */
type RefusalReason =
  | 'empty'
  | 'notText'
  | 'unreadable'
  | 'vanished'
  | 'textTooLarge'
  | 'fileTooLarge'
  | 'tooManyEntries'
  | 'noTextInArchive'
  | 'noTextInSet'
  | 'notFont'
  | 'notPicture'
  | 'pictureTooLarge'
  | 'notStored';

/** The message's second line: a key under `refusalCause` in the strings. */
export type RefusalCause =
  | 'damaged'
  | 'passwordProtected'
  | 'unsupportedCompression'
  | 'nestedArchive'
  | 'epub'
  | 'cutShort'
  | 'damagedFile';

export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly detail?: RefusalCause,
  ) {
    super(detail ? `${reason}: ${detail}` : reason);
  }
}

/** Any other error means that the file could not be read. */
export const asRefusal = (error: unknown): Refusal =>
  error instanceof Refusal ? error : new Refusal('unreadable');
