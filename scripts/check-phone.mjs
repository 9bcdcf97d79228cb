// Builds what can be built without Apple's and Google's tools: the two JavaScript bundles, and the
// native projects as text. Then holds what those projects ask of the system against exact lists.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const require = createRequire(import.meta.url);
const { AndroidConfig, XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const ANDROID_PERMISSIONS = [
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const IOS_USAGE = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSFaceIDUsageDescription',
];

const IOS_ENTITLEMENTS = {};

const root = join(import.meta.dirname, '..');
const work = mkdtempSync(join(tmpdir(), 'meeting-notes-native-'));
const env = { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

const run = (cwd, program, ...args) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

function theFile(pattern) {
  const found = globSync(pattern, { cwd: work });
  assert.equal(found.length, 1, `Expected one file like ${pattern}`);
  return join(work, found[0]);
}

const readPlist = (pattern) => structuredClone(plist.parse(readFileSync(theFile(pattern), 'utf8')));

function exportBundles() {
  // Hermes's compiler, which catches syntax that phones cannot run, has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  run(
    root,
    'expo/bin/cli',
    'export',
    ...platforms,
    ...bytecode,
    '--output-dir',
    join(work, 'bundles'),
  );
  for (const platform of ['ios', 'android'])
    theFile(`bundles/_expo/static/js/${platform}/*.{hbc,js}`);
}

/** In a copy, since prebuild rewrites package.json. */
function prebuild() {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins']) {
    cpSync(join(root, name), join(work, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(work, 'node_modules'), 'junction');
  run(work, 'expo/bin/cli', 'prebuild', '--no-install');
}

/** The manifests that Gradle would merge into the app's, as far as they come from npm. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(run(root, 'expo/bin/autolinking', command, '--platform', 'android', '--json'));
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects }) => projects.map((each) => each.sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
  return folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
}

async function checkAndroid() {
  const files = [...libraryManifests(), theFile('android/app/src/main/AndroidManifest.xml')];
  const manifests = await Promise.all(files.map((path) => XML.readXMLAsync({ path })));
  // The app's own entry for a permission comes last, and wins.
  const merged = new Map(
    manifests
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
  );
  const permissions = [...merged]
    .filter(([, entry]) => entry['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': last }]) =>
      last ? `${name} up to API ${last}` : name,
    );
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifests.at(-1));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
}

function checkIos() {
  const info = readPlist('ios/*/Info.plist');
  const usage = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usage.sort(), IOS_USAGE);
  for (const key of usage) assert.doesNotMatch(info[key], /PRODUCT_NAME/, `${key} has no reason`);
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(readPlist('ios/*/*.entitlements'), IOS_ENTITLEMENTS);

  const privacy = readPlist('ios/*/PrivacyInfo.xcprivacy');
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  assert.match(readFileSync(theFile('ios/*/AppDelegate.swift'), 'utf8'), /isExcludedFromBackup/);
}

try {
  prebuild();
  await checkAndroid();
  checkIos();
  console.log('The native projects ask for exactly the listed permissions.');
  exportBundles();
  console.log('The iOS and Android bundles build.');
} finally {
  rmSync(work, { recursive: true, force: true });
}
