import type { BookNote } from '@/engine/book/partReader';
import type { Encoding } from '@/engine/source/encoding';
import type { Notice } from '@/lib/notices';

const ENCODING_NAMES: Record<Encoding, string> = { sjis: 'Shift_JIS', utf8: 'UTF-8', utf16: 'UTF-16' };

export function noticeFor(note: BookNote): Notice {
  return note.kind === 'skipped'
    ? { key: 'note.partSkipped', values: { name: note.name } }
    : { key: 'note.undecodable', values: { encoding: ENCODING_NAMES[note.encoding] } };
}
