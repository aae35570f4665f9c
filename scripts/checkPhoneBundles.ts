// Exports the Android and iOS bundles, which catches imports that only the web accepts, and checks their fonts.
import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
/** Importing a font package by its root brings every weight along, at 7 MB each. */
const FONTS = [
  'BIZUDMincho_400Regular.ttf',
  'Feather.ttf',
  'NotoEmoji_400Regular.ttf',
  'NotoSansJP_400Regular.ttf',
  'NotoSerifJP_400Regular.ttf',
];

function exportTo(folder: string): void {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const args = ['export', ...platforms, ...bytecode, '--dump-assetmap', '--output-dir', folder];
  execFileSync(process.execPath, [join(__dirname, 'expo.js'), ...args], { stdio: 'inherit' });
}

function fontsIn(folder: string, platform: string): string[] {
  const readJson = (name: string) => JSON.parse(readFileSync(join(folder, name), 'utf8'));
  const described = Object.values<{ name: string; fileHashes: string[] }>(readJson('assetmap.json'));
  const assets: { path: string; ext: string }[] = readJson('metadata.json').fileMetadata[platform].assets;
  const nameOf = (path: string) =>
    described.find(({ fileHashes }) => path.endsWith(fileHashes[0]))?.name ?? path;
  return assets
    .filter(({ ext }) => /^(?:ttf|otf|ttc|woff2?)$/.test(ext))
    .map(({ path, ext }) => `${nameOf(path)}.${ext}`);
}

const folder = mkdtempSync(join(tmpdir(), 'reader-bundles-'));
try {
  exportTo(folder);
  for (const platform of PLATFORMS) {
    deepStrictEqual({ [platform]: fontsIn(folder, platform).sort() }, { [platform]: FONTS });
  }
  console.log(`Both phone bundles hold these fonts and no other: ${FONTS.join(', ')}`);
} finally {
  rmSync(folder, { recursive: true });
}
