import { useState } from 'react';
import { deleteBookmark, MAX_LABEL_LENGTH, renameBookmark, type Bookmark } from '@/lib/bookmarks/store';
import { t } from '@/lib/i18n/strings';
import { InputBox } from '@/shared/components/InputBox';
import { InputError } from '@/shared/components/InputError';
import { PillButton } from '@/shared/components/PillButton';
import { Sheet } from '@/shared/components/Sheet';

export function RenameSheet({ bookmark, onClose }: { bookmark: Bookmark; onClose: () => void }) {
  const { workId, id } = bookmark;
  const [label, setLabel] = useState(bookmark.label);
  const [isAsking, setIsAsking] = useState(false);
  // Not `maxLength`, which counts a rare kanji twice and cuts into text that is still being converted.
  const isTooLong = Array.from(label.trim()).length > MAX_LABEL_LENGTH;

  function save() {
    if (isTooLong) return;
    void renameBookmark(workId, id, label);
    onClose();
  }
  function remove() {
    void deleteBookmark(workId, id);
    onClose();
  }

  if (isAsking) {
    const keepEditing = () => setIsAsking(false);
    return (
      <Sheet title={t('bookmarks.discardQuestion')} hint={label} onDismiss={keepEditing}>
        <PillButton label={t('bookmarks.keepEditing')} onPress={keepEditing} />
        <PillButton look="quiet" label={t('bookmarks.discard')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('bookmarks.rename')}
      onDismiss={label === bookmark.label ? onClose : () => setIsAsking(true)}
    >
      <InputBox
        label={t('bookmarks.label')}
        placeholder={t('bookmarks.label')}
        value={label}
        invalid={isTooLong}
        autoFocus
        enterKeyHint="done"
        onChangeText={setLabel}
        onSubmitEditing={save}
      />
      {isTooLong && <InputError text={t('bookmarks.tooLong', { max: MAX_LABEL_LENGTH })} />}
      <PillButton label={t('common.save')} disabled={isTooLong} onPress={save} />
      <PillButton look="quiet" icon="trash-2" label={t('common.delete')} onPress={remove} />
    </Sheet>
  );
}
