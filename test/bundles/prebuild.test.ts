import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { PROJECT, scratchFolder } from '../folders';
import { runExpo } from './expoCli';

const copy = scratchFolder();
const MODULES = join(PROJECT, 'node_modules');
const INTERNET = 'android.permission.INTERNET';

const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const manifestOf = (variant: string) => join(copy, 'android/app/src', variant, 'AndroidManifest.xml');
const parseManifest = AndroidConfig.Manifest.readAndroidManifestAsync;
const prebuild = (...flags: string[]) => runExpo(copy, 'prebuild', '--no-install', ...flags);

/** The manifests of the installed native libraries, which Gradle merges with ours. */
function libraryManifests(): string[] {
  const packages = readdirSync(MODULES).flatMap((name) =>
    name.startsWith('@') ? readdirSync(join(MODULES, name)).map((inner) => join(name, inner)) : name,
  );
  return packages
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Merges as Gradle does: the libraries first, then the main manifest, then the variant's. */
async function permissionsOf(variant: string): Promise<string[]> {
  const held = new Set<string>();
  for (const file of [...libraryManifests(), manifestOf('main'), manifestOf(variant)]) {
    for (const { $ } of (await parseManifest(file)).manifest['uses-permission'] ?? []) {
      if ($['tools:node'] === 'remove') held.delete($['android:name']);
      else held.add($['android:name']);
    }
  }
  return [...held];
}

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(join(PROJECT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(MODULES, join(copy, 'node_modules'), 'junction');
  prebuild();
});

test('prebuild leaves package.json as it was', () => {
  expect(JSON.parse(read('package.json'))).toEqual(require('../../package.json'));
});

describe('Android', () => {
  const mainActivity = () => read('android/app/src/main/java/app/verticalreader/MainActivity.kt');

  test('the release holds no permission at all', async () => {
    expect(libraryManifests()).toContainEqual(expect.stringContaining('expo-file-system'));
    expect(await permissionsOf('release')).toEqual([]);
  });

  test('a debug build can still reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain(INTERNET);
  });

  test('autolinking finds the module that lists folders', () => {
    const command = [join(MODULES, 'expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'];
    expect(String(execFileSync(process.execPath, command, { cwd: PROJECT }))).toContain(
      'app.verticalreader.folders.DocumentFoldersModule',
    );
  });

  test('backup is off', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await parseManifest(manifestOf('main')),
    );
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('connecting a keyboard or a remote does not recreate the activity', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await parseManifest(manifestOf('main')));
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('a right-to-left system language does not mirror the marks that lie over the page', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test.each(['VIEW', 'SEND'])('texts, archives and fonts are taken by %s', async (action) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await parseManifest(manifestOf('main')));
    const types = activity['intent-filter']!.filter(
      (filter) => filter.action![0].$['android:name'] === `android.intent.action.${action}`,
    ).flatMap((filter) => filter.data!.map(({ $ }) => $['android:mimeType']));
    expect(types).toEqual(
      expect.arrayContaining([
        'text/plain',
        'application/zip',
        'application/octet-stream',
        'font/ttf',
        'font/otf',
      ]),
    );
  });

  test('a shared file becomes a VIEW before React Native sees it, on a cold and on a warm start', () => {
    expect(mainActivity()).toMatch(/fun onCreate[^}]*presentAsView\(intent\)[^}]*super\.onCreate/);
    expect(mainActivity()).toMatch(/fun onNewIntent[^}]*presentAsView\(intent\)[^}]*super\.onNewIntent/);
    expect(mainActivity()).toMatch(/^import android\.content\.Intent$[^]*^class MainActivity/m);
  });

  test('a second prebuild over the first adds nothing to MainActivity or its manifest', () => {
    const generated = () => [mainActivity(), readFileSync(manifestOf('main'), 'utf8')];
    const before = generated();
    prebuild('--platform=android', '--no-clean');
    expect(generated()).toEqual(before);
  });
});

describe('iOS', () => {
  const infoPlist = () => read('ios/VerticalTextBookReader/Info.plist').replace(/>\s+</g, '><');

  test.each(['public.plain-text', 'public.zip-archive', 'public.truetype-ttf-font', 'public.opentype-font'])(
    'opens %s',
    (type) => {
      const declared = [...infoPlist().matchAll(/<key>LSItemContentTypes<\/key><array>(.*?)<\/array>/g)];
      expect(declared.map(([, types]) => types).join()).toContain(`<string>${type}</string>`);
    },
  );

  test('takes a copy of a file instead of opening it in place', () => {
    expect(infoPlist()).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
  });

  test('adopts the scene lifecycle, without which a build with the iOS 27 SDK stops at launch', () => {
    expect(infoPlist()).toMatch(
      /<key>UIApplicationSceneManifest<\/key>.*<key>UISceneDelegateClassName<\/key>/,
    );
    expect(read('ios/VerticalTextBookReader/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test('lets each screen set the status bar, which from iOS 27 is the only way', () => {
    expect(infoPlist()).toContain('<key>UIViewControllerBasedStatusBarAppearance</key><true/>');
  });

  test("the system's backup takes the records with the books, which the clean-up would otherwise delete", () => {
    expect(infoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  test('asks for no permission', () => {
    expect(infoPlist()).not.toContain('UsageDescription');
  });
});
