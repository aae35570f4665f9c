// The native sides that jest-expo lacks, without which their packages throw on import.
let keyListener = null;

Object.assign((globalThis.expo.modules ??= {}), {
  ExpoIntentLauncher: {},
  ExpoKeyEvent: {
    startListening() {
      keyListener = this;
    },
    stopListening() {
      keyListener = null;
    },
    /** Keys arrive only while it listens. `keyCode` is the platform's own number for the key. */
    press(keyCode: number, modifiers = {}) {
      keyListener?.emit('onKeyPress', { key: String(keyCode), eventType: 'press', ...modifiers });
    },
  },
});
