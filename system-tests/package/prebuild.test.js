// Generates the native projects in a copy of mobile/, and reads what they would ask of a phone. It builds nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { sourceFiles } from '../../scripts/lib/files.js';
import { EXPO_ENV, ROOT } from '../../scripts/lib/run.js';
import { scratchFolder } from '../support/scratch.js';

const folder = scratchFolder();
const generated = (path) => readFileSync(join(folder, 'mobile', path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, ...groups]) => groups);

before(() => {
  for (const path of sourceFiles('mobile')) cpSync(join(ROOT, path), join(folder, path));
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: join(folder, 'mobile'),
    env: { ...process.env, ...EXPO_ENV, GOOGLE_MAPS_ANDROID_KEY: '' },
    stdio: 'pipe',
  });
});

test('Android asks for background location, and for nothing that the app does not use', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const permissions = matches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(.*?)\/>/g);
  const named = (isRemoved) =>
    permissions.filter(([, rest]) => rest.includes('"remove"') === isRemoved).map(([name]) => name);

  // The camera and notification modules add their own permission when Gradle merges the manifests.
  assert.deepEqual(named(false), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(named(true), ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"|geo\.API_KEY/);
});

test('iOS runs location in the background, and explains each permission in our own words', () => {
  const plist = generated('ios/Doorstep/Info.plist');
  const purposes = Object.fromEntries(matches(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g));

  assert.deepEqual(Object.keys(purposes), [
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationAlways',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  for (const purpose of Object.values(purposes)) assert.match(purpose, /Doorstep/);
  assert.match(purposes.LocationAlwaysAndWhenInUse, /on duty.*when the app is closed/);
  assert.match(
    plist,
    /UIBackgroundModes<\/key>\s*<array>\s*<string>fetch<\/string>\s*<string>location<\/string>\s*<\//,
  );
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.doesNotMatch(generated('ios/Doorstep/Doorstep.entitlements'), /aps-environment/);
});
