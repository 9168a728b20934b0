// Generates the iOS and Android projects and checks their configuration.
// It needs no platform SDK.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from './runExpo';

// A copy keeps prebuild away from package.json and a developer's own native projects.
const projectDirectory = path.join(APP_DIRECTORY, 'dist/native');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []).sort();
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Forecount/Info.plist');
  assert.match(
    readProjectFile('ios/Forecount.xcodeproj/project.pbxproj'),
    /TARGETED_DEVICE_FAMILY = "1,2"/,
  );
  assert.match(infoPlist, /UIRequiresFullScreen<\/key>\s*<false\/>/);
  for (const orientation of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
    assert.match(
      infoPlist,
      new RegExp(`UIInterfaceOrientation${orientation}<`),
    );
  }
  assert.match(
    readProjectFile(
      'ios/Forecount/Images.xcassets/AppIcon.appiconset/Contents.json',
    ),
    /"filename"/,
  );

  // expo-dev-client removes its LocalNetwork text from release builds.
  const permissionKey = /NS(?!LocalNetwork)(\w+)UsageDescription/g;
  const frenchStrings = readProjectFile(
    'ios/Forecount/Supporting/fr.lproj/InfoPlist.strings',
  );
  for (const texts of [infoPlist, frenchStrings]) {
    assert.deepEqual(listMatches(texts, permissionKey), [
      'Camera',
      'PhotoLibrary',
    ]);
  }
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:screenOrientation="unspecified"/);
  // Libraries merge in CAMERA and the network state permissions at build time.
  // The camera needs WRITE_EXTERNAL_STORAGE on Android 9 and earlier.
  assert.deepEqual(
    listMatches(
      manifest,
      /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    ),
    ['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
  );
  assert.match(
    readProjectFile('android/app/src/main/res/values/styles.xml'),
    /"colorAccent">@color\/colorPrimary</,
  );
  const iconPath =
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp';
  assert.ok(
    existsSync(path.join(projectDirectory, iconPath)),
    `${iconPath} is missing`,
  );
}

rmSync(projectDirectory, { recursive: true, force: true });
for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
    recursive: true,
  });
}
try {
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  checkIosProject();
  checkAndroidProject();
  console.log('The iOS and Android projects are configured as expected.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
