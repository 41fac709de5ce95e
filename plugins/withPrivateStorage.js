// What app.json cannot say: room for the store, no network in a release build, and no copy of the data by the system.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withAppDelegate, withDangerousMod, withGradleProperties, withPlugins } = require('expo/config-plugins');

/** The default of 6 MB holds fewer than 100 priced projects. */
const STORE_MB = 1024;

// Not `blockedPermissions`, which would also cut development builds off from Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

// async-storage keeps its own folder out of iCloud. The logo is in the document folder, which is not.
const DOCUMENTS_STAY = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;
const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const withRoom = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = [
      ...mod.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: `${STORE_MB}` },
    ];
    return mod;
  });

const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

const withDocumentsOutOfICloud = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('withPrivateStorage cannot find the launch method in AppDelegate.swift');
    if (!contents.includes(DOCUMENTS_STAY)) mod.modResults.contents = contents.replace(LAUNCH, `$&${DOCUMENTS_STAY}`);
    return mod;
  });

module.exports = (config) => withPlugins(config, [withRoom, withReleaseManifest, withDocumentsOutOfICloud]);
