const DARKEST_SHADE = 0.75;

/** A web page cannot reach the backlight, so it dims itself. */
export function screenLevelSetter(): (level: number | null) => Promise<void> {
  const shade = document.createElement('div');
  shade.style.cssText =
    'position: fixed; inset: 0; z-index: 2147483647; background: black; pointer-events: none';
  return async (level) => {
    if (level === null) return shade.remove();
    shade.style.opacity = String((1 - level) * DARKEST_SHADE);
    document.body.append(shade);
  };
}
