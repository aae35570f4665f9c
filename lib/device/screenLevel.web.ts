const DARKEST_VEIL = 0.75;

const veil = document.createElement('div');
veil.style.cssText =
  'position: fixed; inset: 0; z-index: 2147483647; background: black; pointer-events: none';

/** A page cannot reach the backlight, so it dims itself. */
export async function applyScreenLevel(level: number | null): Promise<void> {
  if (level === null) return veil.remove();
  veil.style.opacity = String((1 - level) * DARKEST_VEIL);
  document.body.append(veil);
}
