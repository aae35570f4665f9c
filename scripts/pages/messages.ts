import type { BookNote } from '../../engine/book/partReader';
import type { Refusal } from '../../engine/refusal';
import { refusalLines } from '../../lib/i18n/refusalLines';
import { translate } from '../../lib/i18n/translate';
import { noticeFor } from '../../lib/reading/bookNotice';

export function noteMessage(note: BookNote): string {
  const { key, values } = noticeFor(note);
  return translate('en', key, values);
}

export function refusalJson(refusal: Refusal): object {
  const { title, hint } = refusalLines(refusal, (key) => translate('en', key));
  return { error: title, cause: hint };
}
