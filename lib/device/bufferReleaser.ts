import { Platform } from 'react-native';

const MOST_UNFREED_BYTES = 32 * 1024 * 1024;

/**
 * iOS frees a file handle's buffers only once JavaScript has nothing left to run, and a pacer always has its next slice
 * waiting. This makes a function to await after each read or write, which now and then leaves the thread idle.
 */
export function bufferReleaser(): (passed: Uint8Array) => Promise<void> {
  let unfreedBytes = 0;
  return async ({ length }) => {
    unfreedBytes += length;
    if (Platform.OS !== 'ios' || unfreedBytes < MOST_UNFREED_BYTES) return;
    unfreedBytes = 0;
    // A timer of 0 would be queued at once.
    await new Promise((resume) => setTimeout(resume, 1));
  };
}
