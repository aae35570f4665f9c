import { randomUUID } from 'node:crypto';
import formatOne from '@/lib/library/transfer/formatOne.json';
import { MemoryStorage } from './doubles/memoryStorage';

/** What the first release wrote. The fixture must never be regenerated, because later releases have to open it. */
export function formatOneStorage(moreWorks = 0): MemoryStorage {
  const storage = new MemoryStorage();
  storage.items = new Map(Object.entries(formatOne.values));
  for (const [uri, base64] of Object.entries(formatOne.files)) {
    const key = uri.split('/app/files/')[1];
    if (key) storage.files.set(key, new Uint8Array(Buffer.from(base64, 'base64')));
  }
  const { data } = JSON.parse(formatOne.values.works);
  const more = Array.from({ length: moreWorks }, (_, i) => ({
    ...data[2],
    id: randomUUID(),
    fileName: `${i}.txt`,
    listed: true,
    lastOpenedAt: new Date(Date.UTC(2020, 0, 1) - i * 1000).toISOString(),
  }));
  if (moreWorks > 0) storage.items.set('works', JSON.stringify({ version: 1, data: [...data, ...more] }));
  return storage;
}
