import type { Reading } from '@/engine/book/reading';
import { holds } from '@/engine/layout/page';
import { t } from '@/lib/i18n/strings';
import { useWork } from '@/lib/library/context';
import { useReadingState } from '@/lib/reading/openReading';
import { Icon } from '@/shared/components/Icon';
import { MarginLink, type LinkRoom } from './MarginLink';

/** What "Back to page 1234" needs. With less, only the page is named. */
const FULL_WIDTH = 138;

/** After a jump, leads back to where the reader was. */
export function WayBackLink({ workId, reading, room }: { workId: string; reading: Reading; room: LinkRoom }) {
  const { pageRange } = useReadingState(reading);
  const place = useWork(workId)?.wayBack?.charOffset;
  if (place === undefined || holds(pageRange, place)) return null;
  const page = reading.pageOf(place) ?? '…';
  const fullLabel = t('reader.backToPage', { page });
  return (
    <MarginLink
      label={room.width >= FULL_WIDTH ? fullLabel : t('reader.backToPageShort', { page })}
      fullLabel={fullLabel}
      room={room}
      onPress={() => reading.goToPosition(place)}
    >
      <Icon name="rotate-ccw" size={12} tone="vermilion" />
    </MarginLink>
  );
}
