import { setStringAsync } from 'expo-clipboard';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';
import { hasCode } from './nativeError';

/** Each action resolves to whether it worked. Closing the system's sheet without choosing is no failure. */
type TextAction = (text: string) => Promise<boolean>;

export const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;
/** A browser has no way to reach a dictionary without the network. */
export const CAN_LOOK_UP = Platform.OS !== 'web';

export const copyText: TextAction = (text) => setStringAsync(text).catch(() => false);

export const shareText: TextAction = (message) =>
  Share.share({ message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );

/** Android lists every app that takes selected text, and rejects when there is none. */
const offerToTextApps: TextAction = (word) =>
  startActivityAsync('android.intent.action.PROCESS_TEXT', {
    type: 'text/plain',
    extra: {
      'android.intent.extra.PROCESS_TEXT': word,
      'android.intent.extra.PROCESS_TEXT_READONLY': true,
    },
  }).then(
    () => true,
    (error) => hasCode(error, 'E_ACTIVITY_ALREADY_STARTED'),
  );

/** Hands a word to the reader's own dictionary app. On iOS those are reached through the share sheet. */
export const lookUpWord: TextAction = Platform.OS === 'android' ? offerToTextApps : shareText;
