// Writes both native projects into a scratch copy, and checks what a store and a phone will read in them.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { parse } from 'simple-plist';
import { LANGUAGES, PUSH_SOUNDS } from '@mitaine/contract';
import { manifestOf, mergedPermissions } from './android-permissions';
import { runExpoTool } from './expo';

const ID = 'ca.mitaine.app';
const SOUNDS = [...Object.values(PUSH_SOUNDS), 'incallmanager_ringback.mp3'];
const PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** docs/phone.md says what each is for. */
const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
];

// Inside the app, so that the copy finds the app's node_modules.
mkdirSync('app/.cache', { recursive: true });
const scratch = mkdtempSync(resolve('app/.cache/prebuild-'));

const read = (path: string) => readFileSync(join(scratch, path), 'utf8');
const readPlist = (path: string) => parse<Record<string, unknown>>(read(path));
const assertExists = (path: string) =>
  assert(existsSync(join(scratch, path)), `${path} is missing.`);
const assertHolds = (path: string, text: string) =>
  assert(read(path).includes(text), `${path} lacks ${text}.`);

async function checkAndroid() {
  const folder = join(scratch, 'android/app');
  const res = 'android/app/src/main/res';
  assertHolds('android/app/build.gradle', `applicationId '${ID}'`);
  assertHolds('android/gradle.properties', 'hermesEnabled=true');
  assertHolds(`${res}/values/strings.xml`, '"app_name">Mitaine<');
  assert.match(
    read(`${res}/values/strings.xml`),
    /user_interface_style.*>light</,
  );
  for (const file of [
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-xxhdpi/notification_icon.png',
    ...SOUNDS.map(sound => `raw/${sound}`),
  ])
    assertExists(`${res}/${file}`);

  const app = (await manifestOf(folder)).manifest.application?.[0];
  const activity = app?.activity?.[0];
  assert(app && activity);
  assert.equal(app.$['android:allowBackup'], 'false');
  // Android 12 and later copy to a new phone whatever these rules include, backup or not.
  assert.match(String(app.$['android:dataExtractionRules']), /secure_store/);
  assert.equal(app.$['android:usesCleartextTraffic'], undefined);
  assert.deepEqual(
    app.service?.map(({ $ }) => $['android:foregroundServiceType']),
    ['microphone'],
  );
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');
  assert.deepEqual(
    activity['intent-filter']
      ?.flatMap(({ data = [] }) => data)
      .map(({ $ }) => $['android:scheme']),
    ['mitaine'],
  );
  assertHolds('android/app/src/main/AndroidManifest.xml', 'the-android-key');
  // An earlier tap must be gone before the libraries read the intent.
  assert.match(
    read(
      `android/app/src/main/java/${ID.replaceAll('.', '/')}/MainActivity.kt`,
    ),
    /import android\.os\.Bundle.*intent\.replaceExtras.*super\.onCreate\(null\)/s,
  );
  assert.deepEqual(await mergedPermissions(folder), PERMISSIONS);
}

function checkIos() {
  const app = 'ios/Mitaine';
  const project = 'ios/Mitaine.xcodeproj/project.pbxproj';
  const info = readPlist(`${app}/Info.plist`);
  assert.match(read(project), RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${ID}`));
  assert.equal(info.CFBundleDisplayName, 'Mitaine');
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"mitaine"/);
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assertHolds(`${app}/AppDelegate.swift`, 'isExcludedFromBackup = true');
  assertHolds(`${app}/AppDelegate.swift`, 'the-ios-key');
  assertExists(
    `${app}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  );
  assertExists(`${app}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`);
  for (const sound of SOUNDS) assertHolds(project, `${sound} in Resources`);
  assert.deepEqual(Object.keys(readPlist(`${app}/Mitaine.entitlements`)), [
    'aps-environment',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);

  // The local network is for the development client, and a build phase takes it out of a release.
  assertHolds(project, 'Strip Local Network Keys for Release');
  assert.deepEqual(
    Object.keys(info).filter(key =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    ),
    PROMPTS,
  );
  for (const key of PROMPTS) {
    const texts = LANGUAGES.flatMap(language =>
      read(`${app}/Supporting/${language}.lproj/InfoPlist.strings`)
        .split('\n')
        .filter(line => line.startsWith(`${key} = "Mitaine `)),
    );
    assert.equal(
      new Set(texts).size,
      LANGUAGES.length,
      `${key} is not in every language.`,
    );
  }
}

function checkIosScene() {
  const delegate = read('ios/Mitaine/AppDelegate.swift');
  const { UIApplicationSceneManifest } = readPlist('ios/Mitaine/Info.plist');
  assert.match(
    JSON.stringify(UIApplicationSceneManifest),
    /"EXExpoAppSceneDelegate"/,
  );
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(delegate, /reactNativeFactory = factory/);
  assert.doesNotMatch(delegate, /startReactNative|UIWindow\(/);
}

function checkPrivacyManifest() {
  const path = 'ios/Mitaine/PrivacyInfo.xcprivacy';
  assertHolds(
    'ios/Mitaine.xcodeproj/project.pbxproj',
    'PrivacyInfo.xcprivacy in Resources',
  );
  assert.equal(readPlist(path).NSPrivacyTracking, false);
  assertHolds(path, 'NSPrivacyCollectedDataTypePreciseLocation');
  for (const api of [
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ])
    assertHolds(path, `NSPrivacyAccessedAPICategory${api}`);
}

try {
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'src/assets'])
    cpSync(join('app', path), join(scratch, path), { recursive: true });
  runExpoTool(['expo', 'prebuild', '--no-install'], scratch, {
    GOOGLE_MAPS_ANDROID_KEY: 'the-android-key',
    GOOGLE_MAPS_IOS_KEY: 'the-ios-key',
  });
  await checkAndroid();
  checkIos();
  checkIosScene();
  checkPrivacyManifest();
  console.log('Both projects have what the app needs, and ask for no more.');
} finally {
  rmSync(scratch, { recursive: true });
}
