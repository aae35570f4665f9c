import type { Region } from './geometry';

interface ChromeSettings {
  showTitle: boolean;
  titleSize: number;
  showPageNumber: boolean;
  showClock: boolean;
  showBattery: boolean;
  pageNumSize: number;
}

/** The height of a header or footer line, for a text size. */
const bandHeight = (size: number): number => Math.ceil(size * 1.5) + 8;

/** Divides the safe part of the screen into the header, the page and the footer. A hidden band has no height. */
export function divideScreen(
  safe: Region,
  settings: ChromeSettings,
): { header: Region; page: Region; footer: Region } {
  const hasFooter = settings.showPageNumber || settings.showClock || settings.showBattery;
  const header = settings.showTitle ? bandHeight(settings.titleSize) : 0;
  const footer = hasFooter ? bandHeight(settings.pageNumSize) : 0;
  return {
    header: { ...safe, height: header },
    page: { ...safe, y: safe.y + header, height: safe.height - header - footer },
    footer: { ...safe, y: safe.y + safe.height - footer, height: footer },
  };
}
