// Runs Expo's command line with no account, network or telemetry, on any operating system.
const fs = require('node:fs');
const path = require('node:path');

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

// The browser fetches Skia from the app's own origin.
fs.copyFileSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(__dirname, '..', 'public', 'canvaskit.wasm'),
);

require('expo/bin/cli');
