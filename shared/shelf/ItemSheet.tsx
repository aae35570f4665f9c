import { useState } from 'react';
import { View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { Item } from '@/lib/library/records';
import { MAX_TITLE_LENGTH } from '@/lib/library/shelf';
import { Sheet } from '@/shared/components/Sheet';
import { TextEntrySheet } from '@/shared/components/TextEntrySheet';
import { DeleteSheet } from './DeleteSheet';
import { MenuLine } from './MenuLine';

const STATUS_ICONS = { finished: 'check-circle', unread: 'circle' } as const;

/** What can be done to one work or set. */
export function ItemSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const { shelf, works, notices } = useLibrary();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const { id, title } = item;

  if (step === 'delete') return <DeleteSheet item={item} onClose={onClose} />;
  if (step === 'rename') {
    return (
      <TextEntrySheet
        title={t('shelf.rename')}
        hint={t('shelf.renameHint')}
        label={t('shelf.titleField')}
        initialText={title}
        maxLength={MAX_TITLE_LENGTH}
        onSave={(typed) => typed !== title && shelf.rename(id, typed)}
        onClose={onClose}
      />
    );
  }

  const thenClose = (action: () => unknown) => () => {
    action();
    onClose();
  };
  function removeFromList() {
    void shelf.removeFromList(id);
    notices.show({
      key: 'shelf.removed',
      action: { label: 'common.undo', run: () => shelf.returnToList(id) },
    });
  }
  const otherStatuses = (['finished', 'unread'] as const).filter(
    (status) => item.kind === 'work' && item.listed && item.status !== status,
  );

  return (
    <Sheet
      ofBook
      title={[title, item.kind === 'work' && item.subtitle].filter(Boolean).join('　')}
      onDismiss={onClose}
    >
      <View>
        <MenuLine icon="edit-2" label={t('shelf.rename')} onPress={() => setStep('rename')} />
        {otherStatuses.map((status) => (
          <MenuLine
            key={status}
            icon={STATUS_ICONS[status]}
            label={t(`shelf.mark.${status}`)}
            onPress={thenClose(() => works.setStatus(id, status))}
          />
        ))}
        {item.listed ? (
          <MenuLine
            icon="eye-off"
            label={t('library.remove')}
            hint={t('shelf.removeHint')}
            onPress={thenClose(removeFromList)}
          />
        ) : (
          <MenuLine
            icon="eye"
            label={t('shelf.returnToList')}
            onPress={thenClose(() => shelf.returnToList(id))}
          />
        )}
        <MenuLine
          icon="trash-2"
          tone="vermilion"
          label={t('shelf.delete')}
          onPress={() => setStep('delete')}
        />
      </View>
    </Sheet>
  );
}
