import { useEffect, useState } from 'react';
import { formatCount } from '@/lib/i18n/formatCount';
import { formatSize } from '@/lib/i18n/formatSize';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { Library } from '@/lib/library/library';
import type { Item } from '@/lib/library/records';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';

async function describeLoss({ shelf, bookmarks, highlights }: Library, item: Item): Promise<string> {
  const bytes = await shelf.spaceFreedBy(item.id);
  const space = bytes > 0 ? t('deletion.frees', { size: formatSize(bytes) }) : t('deletion.freesNothing');
  if (item.kind === 'set')
    return `${t('deletion.set', { works: formatCount(item.workCount, 'work') })}\n${space}`;

  const ownBookmarks = (await bookmarks.load(item.id)).filter(({ auto }) => !auto);
  const marks = { bookmark: ownBookmarks.length, highlight: (await highlights.load(item.id)).length };
  const counted = (['bookmark', 'highlight'] as const)
    .filter((noun) => marks[noun] > 0)
    .map((noun) => t('deletion.alsoMarks', { marks: formatCount(marks[noun], noun) }));
  return `${t('deletion.work', { marks: counted.join('') })}\n${space}`;
}

/** Says what deleting an item takes away, and asks first. */
export function DeleteSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const library = useLibrary();
  const [loss, setLoss] = useState('');
  useEffect(() => void describeLoss(library, item).then(setLoss), [library, item]);
  return (
    <ConfirmSheet
      title={t('deletion.question', { title: item.title })}
      hint={loss}
      actionLabel={t('common.delete')}
      onConfirm={() => library.shelf.deleteFromDevice(item.id)}
      onClose={onClose}
    />
  );
}
