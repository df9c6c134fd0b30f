import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { INTERFACE_LANGUAGES, SOURCE_LANGUAGE } from '#domain/locales/texts.js';

const projectDirectory = await mkdtemp(join(tmpdir(), 'innlet_prebuild_'));
after(() => rm(projectDirectory, { recursive: true }));

/** app.json without its images, which are slow to resize. */
async function readConfigWithoutImages() {
  const { icon, ...config } = JSON.parse(await readFile('app.json')).expo;
  const { adaptiveIcon, ...android } = config.android;
  return {
    expo: { ...config, android, plugins: config.plugins.filter(([name]) => name !== 'expo-splash-screen') },
  };
}

// Prebuild writes the native projects' source files from Expo's template, and needs no phone SDK.
await writeFile(join(projectDirectory, 'app.json'), JSON.stringify(await readConfigWithoutImages()));
await cp('package.json', join(projectDirectory, 'package.json'));
for (const name of ['node_modules', 'frontend']) await symlink(resolve(name), join(projectDirectory, name));
await promisify(execFile)(
  process.execPath,
  [
    resolve('node_modules/expo/bin/cli'),
    'prebuild',
    '--no-install',
    '--template',
    resolve('node_modules/expo/template.tgz'),
  ],
  { cwd: projectDirectory, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const readProjectFile = (path) => readFile(join(projectDirectory, path), 'utf8');
const androidManifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = await readProjectFile('ios/Innlet/Info.plist');
const listUsageKeys = (text) => text.match(/NS\w+UsageDescription/g).sort();

test('Android removes the permissions that libraries declare and the app does not use', () => {
  const removals = androidManifest.matchAll(/android\.permission\.(\w+)" tools:node="remove"/g);
  assert.deepEqual(Array.from(removals, ([, name]) => name).sort(), [
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('Android excludes app data from backups and device transfers', () => {
  assert.match(androidManifest, /android:allowBackup="false"/);
  assert.match(androidManifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
});

test('Android does not mirror the layout on a right-to-left device', async () => {
  assert.match(
    await readProjectFile('android/app/src/main/res/values/strings.xml'),
    /supportsRTL"[^>]*>false</,
  );
});

test('iOS explains the camera, the photo library and the share sheet’s Save Image, and nothing else', () => {
  assert.deepEqual(listUsageKeys(infoPlist), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS permission texts exist in every interface language', async () => {
  for (const language of INTERFACE_LANGUAGES.filter((code) => code !== SOURCE_LANGUAGE)) {
    const strings = await readProjectFile(`ios/Innlet/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listUsageKeys(strings), listUsageKeys(infoPlist));
  }
});

test('iOS excludes the document directory from backups at launch', async () => {
  const appDelegate = await readProjectFile('ios/Innlet/AppDelegate.swift');
  assert.match(appDelegate, /didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true/);
});
