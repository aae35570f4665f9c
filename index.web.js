import '@expo/metro-runtime';
// Installs the loader behind import().
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import skiaUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// The app is a bundle of its own, so that the browser fetches and compiles it and Skia side by side.
Promise.all([import('./startApp.web'), LoadSkiaWeb({ locateFile: () => skiaUrl })]).then(
  ([{ startApp }]) => startApp(),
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
