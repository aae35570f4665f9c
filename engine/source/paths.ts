const URL_OR_ROOT = /^(?:[a-z][a-z\d+.-]*:|[/\\])/i;
const DESKTOP_METADATA = /(?:^|\/)(?:__MACOSX\/|\._[^/]*$)/;

/** As alternatives for a pattern. */
export const PICTURE_EXTENSIONS = 'png|jpe?g|gif|webp|bmp';

export const isTextName = (name: string) => /\.txt$/i.test(name);
export const isArchiveName = (name: string) => /\.zip$/i.test(name);

/** What macOS leaves beside the real files. */
export const isDesktopMetadata = (name: string) => DESKTOP_METADATA.test(name);

/** With its closing slash, or empty at the top of the set. */
export const folderOf = (name: string) => name.slice(0, name.lastIndexOf('/') + 1);
export const baseNameOf = (name: string) => name.slice(name.lastIndexOf('/') + 1);
/** A text's file name without `.txt`, unless that is all of it. */
export const chapterNameOf = (name: string) => baseNameOf(name).replace(/(?!^)\.txt$/i, '');

function stepsOf(path: string): string[] {
  return path
    .normalize('NFC')
    .split(/[/\\]/)
    .filter((step) => step !== '' && step !== '.');
}

/** The form in which names are listed and compared: composed, with single forward slashes. */
export function tidyName(name: string): string {
  return stepsOf(name).join('/');
}

/** Where a path written in a text leads. Null for a URL, and for a path that leaves the set. */
export function resolveFrom(textName: string, path: string): string | null {
  if (URL_OR_ROOT.test(path)) return null;
  const steps = stepsOf(folderOf(textName));
  for (const step of stepsOf(path)) {
    if (step !== '..') steps.push(step);
    else if (steps.pop() === undefined) return null;
  }
  return steps.join('/');
}

/** Makes a function that numbers repeated names, so that no file hides another. */
export function distinctNamer(): (name: string) => string {
  const uses = new Map<string, number>();
  return function distinct(name: string): string {
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    if (use === 1) return name;
    const dot = name.lastIndexOf('.');
    const end = dot > name.lastIndexOf('/') ? dot : name.length;
    return distinct(`${name.slice(0, end)} (${use})${name.slice(end)}`);
  };
}
