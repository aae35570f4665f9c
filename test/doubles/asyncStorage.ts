import type { Device } from './device';

/** Android stores a longer value without complaint, and then fails to read it. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export function asyncStorageOn(device: Device) {
  return {
    async getItem(key: string): Promise<string | null> {
      const value = device.values.get(key) ?? null;
      if (device.unreadable.has(key)) throw new Error('disk I/O error');
      if (Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key: string, value: string): Promise<void> {
      await device.beforeSetItem();
      if (!device.accepts(key)) throw new Error('database or disk is full');
      device.values.set(key, value);
    },
    async removeItem(key: string): Promise<void> {
      if (!device.accepts(key)) throw new Error('disk I/O error');
      device.values.delete(key);
    },
  };
}
