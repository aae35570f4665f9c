import { formatSize } from '@/lib/i18n/formatSize';
import { t } from '@/lib/i18n/strings';
import { useSpaceUsed } from '@/shared/shelf/useSpaceUsed';
import { LinkField } from './LinkField';

/** The space is measured again whenever the open work is repaginated, and only this row need be drawn for it. */
export function StorageField() {
  const space = useSpaceUsed();
  return <LinkField label={t('storage.title')} value={space && formatSize(space.total)} screen="/storage" />;
}
