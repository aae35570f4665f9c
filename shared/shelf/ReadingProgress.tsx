import { t } from '@/lib/i18n/strings';
import { useMoment } from '@/lib/i18n/useMoment';
import type { Work } from '@/lib/library/records';
import { FactLine } from './FactLine';

/** "12 / 340", or as much of that as is known. */
function pagesOf({ lastPage, totalPages }: Work): string | null {
  if (lastPage === null) return null;
  return totalPages === null ? t('common.page', { page: lastPage }) : `${lastPage} / ${totalPages}`;
}

/** How far a work has been read, and when. */
export function ReadingProgress({ work }: { work: Work }) {
  return (
    <FactLine
      fact={pagesOf(work)}
      badge={work.status === 'reading' ? null : t(`status.${work.status}`)}
      aside={useMoment(work.lastOpenedAt)}
    />
  );
}
