import { Refusal, type RefusalCause } from '../../refusal';

/** Whatever is wrong with an archive has one message, and the cause goes on its second line. */
export function archiveRefusal(cause?: RefusalCause): Refusal {
  return new Refusal('noTextInArchive', cause);
}
