import { Platform } from 'react-native';
import { implementNative } from '@/test/nativeModule';
import { exportText } from './exportText';
import { copyText, lookUpWord, shareText } from './textActions';

/** The system's share sheet: what it was given, and what becomes of it. */
const mockSheet = { shown: [] as string[], outcome: 'chosen' };
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: {
    // Android resolves as soon as the chooser is up, whatever the reader then does.
    async share({ message }) {
      if (mockSheet.outcome === 'fails') throw new Error('Failed to open share dialog');
      mockSheet.shown.push(message);
      return { action: 'sharedAction' };
    },
  },
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {
    showShareActionSheetWithOptions({ message }, onFailure, onEnd) {
      if (mockSheet.outcome === 'fails')
        return onFailure({ domain: 'NSCocoaErrorDomain', message: 'Failed' });
      mockSheet.shown.push(message);
      onEnd(mockSheet.outcome === 'chosen', null);
    },
  },
}));

beforeEach(() => Object.assign(mockSheet, { shown: [], outcome: 'chosen' }));

test('copying puts the text on the clipboard as plain text, and says when it could not', async () => {
  const setStringAsync = jest
    .fn()
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No clipboard'));
  implementNative('expo-clipboard/build/ExpoClipboard', { setStringAsync });
  expect([await copyText('<b>岬</b>'), await copyText('岬')]).toEqual([true, false]);
  expect(setStringAsync.mock.calls[0]).toEqual(['<b>岬</b>', {}]);
});

test.each([
  ['chosen', true, ['岬へ', '線を引いた文']],
  ['dismissed', true, ['岬へ', '線を引いた文']],
  ['fails', false, []],
])('sharing and exporting, when the sheet is %s', async (outcome, works, shown) => {
  mockSheet.outcome = outcome;
  expect([await shareText('岬へ'), await exportText('港', '線を引いた文')]).toEqual([works, works]);
  expect(mockSheet.shown).toEqual(shown);
});

if (Platform.OS === 'ios') {
  test('looking up opens the share sheet with the word', async () => {
    expect(await lookUpWord('燈臺')).toBe(true);
    expect(mockSheet.shown).toEqual(['燈臺']);
  });
} else {
  /** The launcher settles only when the other app returns, and refuses a second start until then. */
  function installLauncher(hasDictionary: boolean) {
    const launcher = { intents: [] as object[], comeBack: null as (() => void) | null };
    const failure = (code: string) => Object.assign(new Error(code), { code });
    implementNative('expo-intent-launcher/build/ExpoIntentLauncher', {
      async startActivity(action: string, params: object) {
        if (launcher.comeBack) throw failure('E_ACTIVITY_ALREADY_STARTED');
        if (!hasDictionary) throw failure('ERR_UNEXPECTED');
        launcher.intents.push({ action, ...params });
        return new Promise((resolve) => (launcher.comeBack = () => resolve({ resultCode: 0 })));
      },
    });
    return launcher;
  }

  test('looking up offers the word read-only to the apps that take text, once for a double tap', async () => {
    const launcher = installLauncher(true);
    const taps = [lookUpWord('燈臺'), lookUpWord('燈臺')];
    launcher.comeBack!();
    expect(await Promise.all(taps)).toEqual([true, true]);
    expect(launcher.intents).toEqual([
      {
        action: 'android.intent.action.PROCESS_TEXT',
        type: 'text/plain',
        extra: {
          'android.intent.extra.PROCESS_TEXT': '燈臺',
          'android.intent.extra.PROCESS_TEXT_READONLY': true,
        },
      },
    ]);
  });

  test('looking up fails when no app takes text', async () => {
    installLauncher(false);
    expect(await lookUpWord('燈臺')).toBe(false);
  });
}
