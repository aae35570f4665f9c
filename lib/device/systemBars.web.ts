const enterFullScreen = () => document.documentElement.requestFullscreen();

export async function applyBarsHidden(hidden: boolean): Promise<void> {
  document.removeEventListener('pointerup', enterFullScreen, true);
  if (!document.fullscreenEnabled) return;
  if (!hidden) {
    if (document.fullscreenElement) await document.exitFullscreen();
    return;
  }
  // A browser grants full screen only just after a gesture, so after a reload it waits for the first tap.
  await enterFullScreen().catch(() =>
    document.addEventListener('pointerup', enterFullScreen, { capture: true, once: true }),
  );
}
