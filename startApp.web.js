/** Skia's modules read CanvasKit as they are evaluated, so the app is required only once it has loaded. */
export const startApp = () => require('expo-router/entry');
