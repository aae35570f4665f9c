/**
 * Gives an installed Expo package a native side of the test's making, so that the package's own JavaScript still
 * runs. `source` is the package's file that exports the native module.
 */
export function implementNative(source: string, functions: object): void {
  // By path, because a package's `exports` may hide the file.
  Object.assign(jest.requireActual(`../node_modules/${source}`).default, functions);
}
