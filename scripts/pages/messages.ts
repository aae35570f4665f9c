import type { BookNote } from '../../engine/book/partReader';
import type { Refusal } from '../../engine/refusal';
import { translate } from '../../lib/i18n/translate';
import { noticeFor } from '../../lib/reading/bookNotice';

export function noteMessage(note: BookNote): string {
  const { key, values } = noticeFor(note);
  return translate('en', key, values);
}

export function refusalJson({ reason, detail }: Refusal): object {
  return {
    error: translate('en', `refusal.${reason}`),
    cause: detail && translate('en', `refusalCause.${detail}`),
  };
}
