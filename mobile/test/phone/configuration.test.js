import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { INTERFACE_LANGUAGES } from '#domain/languages.js';

const MOBILE = join(__dirname, '../..');
const MODULES = join(MOBILE, '../node_modules');

/** The app's configuration after every plugin, with the manifest and Info.plist that a prebuild would write. */
function introspect() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, args, { cwd: MOBILE, env }));
}

/** What the installed libraries' own manifests add to a release build. */
function permissionsOfLibraries() {
  const inScope = (scope) => readdirSync(join(MODULES, scope)).map((name) => join(scope, name));
  return readdirSync(MODULES)
    .flatMap((name) => (name.startsWith('@') ? inScope(name) : name))
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

const CHECKS = {
  android({ _internal }) {
    const entries = _internal.modResults.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const removed = entries.filter((entry) => entry['tools:node'] === 'remove');
    const asked = new Set([...entries.map((entry) => entry['android:name']), ...permissionsOfLibraries()]);
    for (const entry of removed) asked.delete(entry['android:name']);
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  },

  ios({ _internal, locales }) {
    const { infoPlist } = _internal.modResults.ios;
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.map((key) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
    expect(infoPlist.CFBundleLocalizations).toEqual(INTERFACE_LANGUAGES);
    for (const key of asked) {
      const texts = new Set(INTERFACE_LANGUAGES.map((language) => locales[language].ios[key]));
      expect([...texts].filter(Boolean)).toHaveLength(INTERFACE_LANGUAGES.length);
    }
  },
};

test('a build asks for the permissions that the app uses, and for no other', () =>
  CHECKS[Platform.OS](introspect()));
