// Generates the Android and iOS projects in a temporary copy, and checks what a release would be allowed to do.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

const copy = mkdtempSync(join(tmpdir(), 'estimator-prebuild-'));
const ANDROID = 'android/app/src';
const IOS = 'ios/ConstructionEstimator';

const generated = (path) => readFileSync(join(copy, path), 'utf8');
const plist = (name) => generated(`${IOS}/${name}`).replace(/>\s+</g, '><');

/** 2.1.3 gives 20103. */
const buildNumberOf = (version) => version.split('.').reduce((number, part) => number * 100 + Number(part), 0);

function expo(...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: copy,
    env,
    stdio: 'pipe',
  });
}

/** The installed libraries' own manifests, which Gradle merges into the app's. */
function libraryManifests() {
  const folders = readdirSync('node_modules').flatMap((name) =>
    name.startsWith('@') ? readdirSync(join('node_modules', name)).map((inner) => join(name, inner)) : [name],
  );
  const paths = folders.map((folder) => join('node_modules', folder, 'android/src/main/AndroidManifest.xml'));
  return paths.filter(existsSync).map((path) => readFileSync(path, 'utf8'));
}

function permissionsOf(buildType) {
  const own = ['main', buildType].map((folder) => generated(`${ANDROID}/${folder}/AndroidManifest.xml`));
  const tags = [...libraryManifests(), ...own].flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const name = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(name);
  return [...new Set(tags.map(name))].filter((each) => !removed.includes(each)).sort();
}

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(copy, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo('prebuild', '--no-install');
});

after(() => rmSync(copy, { recursive: true }));

test('an Android release has no network, camera or microphone', () => {
  assert.deepEqual(permissionsOf('release'), ['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  const storage = generated(`${ANDROID}/main/AndroidManifest.xml`).match(
    /EXTERNAL_STORAGE" android:maxSdkVersion="32"/g,
  );
  assert.equal(storage.length, 2);
});

test('an Android development build can still reach Metro', () => {
  assert.ok(permissionsOf('debug').includes('INTERNET'));
});

test('neither system copies the data to a cloud, and no update service is on', () => {
  const manifest = generated(`${ANDROID}/main/AndroidManifest.xml`);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /updates\.ENABLED" android:value="false"/);
  assert.match(plist('Info.plist'), /<key>RCTAsyncStorageExcludeFromBackup<\/key><true\/>/);
  assert.match(generated(`${IOS}/AppDelegate.swift`), /\.documentDirectory[^}]*isExcludedFromBackup = true/);
  assert.match(plist('Supporting/Expo.plist'), /<key>EXUpdatesEnabled<\/key><false\/>/);
  assert.doesNotMatch(plist('ConstructionEstimator.entitlements'), /<key>/);
});

test('Android’s store is raised from 6 MB', () => {
  assert.match(generated('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);
});

test('iOS asks only for photos, and says why', () => {
  assert.deepEqual(plist('Info.plist').match(/\w+UsageDescription/g), ['NSPhotoLibraryUsageDescription']);
  assert.match(plist('Info.plist'), /NSPhotoLibraryUsageDescription<\/key><string>[^<]*company logo/);
});

test('the iOS privacy manifest collects nothing and tracks nobody', () => {
  const manifest = plist('PrivacyInfo.xcprivacy');
  assert.match(manifest, /<key>NSPrivacyCollectedDataTypes<\/key><array\/>/);
  assert.match(manifest, /<key>NSPrivacyTracking<\/key><false\/>/);
  assert.match(manifest, /<key>NSPrivacyTrackingDomains<\/key><array\/>/);
  assert.match(generated(`${IOS}.xcodeproj/project.pbxproj`), /PrivacyInfo\.xcprivacy in Resources/);
});

test('the app has its own name, icon, splash screen and light theme', () => {
  assert.match(generated(`${ANDROID}/main/res/values/strings.xml`), /"app_name">Construction Estimator</);
  assert.match(plist('Info.plist'), /CFBundleDisplayName<\/key><string>Estimator</);
  assert.match(generated(`${ANDROID}/main/res/values/colors.xml`), /"splashscreen_background">#3A78B5</);
  assert.match(generated(`${ANDROID}/main/res/values/styles.xml`), /"AppTheme" parent="[\w.]*\.Light\./);
  for (const image of [
    `${ANDROID}/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${ANDROID}/main/res/drawable-xxxhdpi/splashscreen_logo.png`,
    `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
    `${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`,
  ]) {
    assert.ok(existsSync(join(copy, image)), image);
  }
});

test('no phone recolours the app, or mirrors it for a language that runs from the right', () => {
  const theme = /<style name="AppTheme".*?<\/style>/s.exec(generated(`${ANDROID}/main/res/values/styles.xml`))[0];
  assert.match(theme, /"android:forceDarkAllowed"[^>]*>false</);
  assert.match(generated(`${ANDROID}/main/res/values/strings.xml`), /"ExpoLocalization_supportsRTL"[^>]*>false</);
  assert.match(plist('Info.plist'), /<key>ExpoLocalization_supportsRTL<\/key><false\/>/);
});

test('iOS starts the app in a scene, which its SDK requires from version 27', () => {
  assert.match(plist('Info.plist'), /<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</);
  const delegate = generated(`${IOS}/AppDelegate.swift`);
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame:/);
});

test('both stores get the package’s version, and a build number that grows with it', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  const gradle = generated('android/app/build.gradle');
  assert.ok(gradle.includes(`versionName "${version}"`));
  assert.ok(gradle.includes(`versionCode ${buildNumberOf(version)}\n`));
  assert.ok(plist('Info.plist').includes(`<key>CFBundleShortVersionString</key><string>${version}<`));
  assert.ok(plist('Info.plist').includes(`<key>CFBundleVersion</key><string>${buildNumberOf(version)}<`));
});

// The SDK names 4.5.1, with which an open sheet can vanish while the share chooser pauses JavaScript.
test('Reanimated is a release that keeps a settled value until React has it', () => {
  const { version } = JSON.parse(readFileSync('node_modules/react-native-reanimated/package.json', 'utf8'));
  assert.ok(buildNumberOf(version) >= buildNumberOf('4.5.5'), version);
});
