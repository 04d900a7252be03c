// What a release would ask for, worked out as Gradle's manifest merger would, which needs the Android SDK.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plugins from 'expo/config-plugins.js';
import { runExpoTool } from './expo';

/**
 * The Maven libraries known to bring permissions. Their manifests are not in
 * node_modules, so only a real build's merged manifest can confirm this list.
 */
const FROM_MAVEN: Record<string, string[]> = {
  'androidx.biometric:biometric': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'androidx.work:work-runtime': [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  // One of its seventeen, which the app blocks together.
  'me.leolin:ShortcutBadger': ['android.permission.READ_APP_BADGE'],
};

function autolink<Answer>(command: string) {
  const line = [
    'expo-modules-autolinking',
    command,
    '--platform=android',
    '--json',
  ];
  return JSON.parse(runExpoTool(line, 'app')) as Answer;
}

function libraryFolders(): string[] {
  const { modules } = autolink<{
    modules: { projects: { sourceDir: string }[] }[];
  }>('resolve');
  const { dependencies } = autolink<{
    dependencies: Record<
      string,
      { platforms: { android?: { sourceDir: string } } }
    >;
  }>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ].map(({ sourceDir }) => sourceDir);
}

export const manifestOf = (folder: string) =>
  plugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath(folder));

const manifestPath = (folder: string) =>
  join(folder, 'src/main/AndroidManifest.xml');

async function declaredIn(folder: string) {
  if (!existsSync(manifestPath(folder))) return [];
  const { manifest } = await manifestOf(folder);
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => $);
}

function broughtByMaven(folder: string) {
  const script = ['build.gradle', 'build.gradle.kts']
    .map(name => join(folder, name))
    .find(existsSync);
  assert(script, `${folder} has no Gradle script.`);
  const text = readFileSync(script, 'utf8');
  return Object.entries(FROM_MAVEN).flatMap(([library, permissions]) =>
    text.includes(library) ? permissions : [],
  );
}

export async function mergedPermissions(appFolder: string): Promise<string[]> {
  const libraries = libraryFolders();
  const declared = (
    await Promise.all([appFolder, ...libraries].map(declaredIn))
  ).flat();
  const merged = new Set([
    ...declared.map(entry => entry['android:name']),
    ...libraries.flatMap(broughtByMaven),
  ]);
  for (const entry of declared) {
    if (entry['tools:node'] === 'remove') merged.delete(entry['android:name']);
  }
  return [...merged].sort();
}
