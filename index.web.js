import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import skiaUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// Skia's modules read CanvasKit as they are evaluated, so the app is required only once it has loaded.
LoadSkiaWeb({ locateFile: () => skiaUrl }).then(
  () => require('expo-router/entry'),
  (error) => {
    console.error(error);
    document.getElementById('start-failure').hidden = false;
  },
);

// Chromium fetches the icon again at every change of screen, which is a network error once offline.
async function keepIconInMemory() {
  const link = document.querySelector('link[rel="icon"]');
  if (link) link.href = URL.createObjectURL(await (await fetch(link.href)).blob());
}
keepIconInMemory().catch(console.warn);
