// Import this before the code under test. It stands in for AsyncStorage, expo-file-system and expo-crypto.
import { createHash, randomUUID } from 'node:crypto';
import { asyncStorageOn } from './doubles/asyncStorage';
import { Device } from './doubles/device';
import { fileSystemOn, legacyFileSystemOn } from './doubles/fileSystem';

/** What is stored survives `jest.resetModules()`, which is therefore a restart of the app. */
export const device = new Device();

jest.doMock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: asyncStorageOn(device),
}));
jest.doMock('expo-file-system', () => fileSystemOn(device));
jest.doMock('expo-file-system/legacy', () => legacyFileSystemOn(device));
jest.doMock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID,
  digest: async (_algorithm: string, bytes: Uint8Array) => {
    device.hashedBytes += bytes.length;
    return new Uint8Array(createHash('sha256').update(bytes).digest()).buffer;
  },
}));
