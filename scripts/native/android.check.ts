import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { prebuildProject, SHARED_NATIVE_PACKAGES } from './prebuildProject';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';
const { Manifest, Scheme } = AndroidConfig;

const project = prebuildProject('android');
let manifest: AndroidConfig.Manifest.AndroidManifest;

function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('the Android project', () => {
  before(async () => {
    manifest = await Manifest.readAndroidManifestAsync(project.resolvePath(MANIFEST_PATH));
  });

  it('declares only the permissions in use', () => {
    assert.deepEqual(listPermissions({ isBlocked: false }), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACTIVITY_RECOGNITION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'com.android.vending.BILLING',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
    ]);
  });

  it('blocks the unused permissions that the template and libraries add', () => {
    assert.deepEqual(listPermissions({ isBlocked: true }), [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables backups', () => {
    assert.equal(Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
  });

  it('registers the alongside URL scheme', () => {
    assert.equal(Scheme.hasScheme('alongside', manifest), true);
  });

  it('receives both of Health Connect’s rationale intents', () => {
    assert.match(project.readFile(MANIFEST_PATH), /health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
    assert.match(project.readFile(MANIFEST_PATH), /intent\.action\.VIEW_PERMISSION_USAGE/);
  });

  it('registers the small and medium widgets', () => {
    const receivers = Manifest.getMainApplicationOrThrow(manifest).receiver ?? [];

    assert.deepEqual(
      receivers.map((receiver) => receiver.$['android:name']),
      ['.widget.SmallStepsWidget', '.widget.MediumStepsWidget'],
    );
  });

  it('requires the API level of Health Connect', () => {
    assert.match(project.readFile('gradle.properties'), /^android\.minSdkVersion=26$/m);
  });

  it('raises the AsyncStorage size limit', () => {
    assert.match(project.readFile('gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  });

  it('links the native code of every adapter', () => {
    const expectedPackages = [
      ...SHARED_NATIVE_PACKAGES,
      'health-rationale',
      'react-native-android-widget',
      'react-native-health-connect',
      'step-recording',
    ];

    assert.deepEqual(project.filterLinkedPackages(expectedPackages), expectedPackages);
  });

  it('does not link the iOS packages whose Android code breaks the build', () => {
    assert.deepEqual(
      project.filterLinkedPackages(['expo-widgets', 'react-native-watch-connectivity']),
      [],
    );
  });

  it('serves widget images only with the access token', () => {
    const source = project.readFile(
      '../node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java',
    );

    assert.match(source, /getQueryParameter\("accessToken"\)/);
  });
});
