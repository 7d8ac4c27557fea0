import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PBXCopyFilesBuildPhase, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { EXAMPLE_SETTINGS } from '../runTool';
import { prebuildProject, SHARED_NATIVE_PACKAGES } from './prebuildProject';

const { APP_ID } = EXAMPLE_SETTINGS;
const WATCH_LIBRARY_PATH = '../node_modules/react-native-watch-connectivity';

const project = prebuildProject('ios');
const { targets } = XcodeProject.open(project.resolvePath('Alongside.xcodeproj/project.pbxproj'))
  .rootObject.props;
const infoPlist = readPlist('Alongside/Info.plist');

function readPlist(relativePath: string): Record<string, unknown> {
  return { ...plist.parse(project.readFile(relativePath)) };
}

function getBuildSetting(target: (typeof targets)[number], name: string): string {
  const buildSettings: Record<string, unknown> = {
    ...target.getDefaultConfiguration().props.buildSettings,
  };
  return String(buildSettings[name]);
}

function listEmbeddedProducts(targetName: string): unknown[] {
  return targets
    .filter((target) => target.props.name === targetName)
    .flatMap((target) => target.props.buildPhases)
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path))
    .sort();
}

describe('the iOS project', () => {
  it('has the app, widget, watch and complication targets with nested identifiers', () => {
    const identifiers = targets.map((target) => [
      target.props.name,
      getBuildSetting(target, 'PRODUCT_BUNDLE_IDENTIFIER'),
    ]);

    assert.deepEqual(Object.fromEntries(identifiers), {
      Alongside: APP_ID,
      ExpoWidgetsTarget: `${APP_ID}.widgets`,
      AlongsideWatch: `${APP_ID}.watchkitapp`,
      AlongsideComplications: `${APP_ID}.watchkitapp.complications`,
    });
  });

  it('embeds the watch app and the widgets in the phone app', () => {
    assert.deepEqual(listEmbeddedProducts('Alongside'), [
      'AlongsideWatch.app',
      'ExpoWidgetsTarget.appex',
    ]);
  });

  it('embeds the complications in the watch app', () => {
    assert.deepEqual(listEmbeddedProducts('AlongsideWatch'), ['AlongsideComplications.appex']);
  });

  it('gives every target the version of the app', () => {
    for (const target of targets) {
      assert.equal(
        getBuildSetting(target, 'MARKETING_VERSION'),
        infoPlist.CFBundleShortVersionString,
      );
    }
  });

  it('gives every target the same app group', () => {
    for (const target of targets) {
      const entitlements = readPlist(getBuildSetting(target, 'CODE_SIGN_ENTITLEMENTS'));
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);
    }
  });

  it('has only the push, HealthKit and app group entitlements', () => {
    assert.deepEqual(Object.keys(readPlist('Alongside/Alongside.entitlements')).sort(), [
      'aps-environment',
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.access',
      'com.apple.security.application-groups',
    ]);
  });

  it('has usage descriptions only for the permissions in use', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys.sort(), [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has no default usage description of a config plugin', () => {
    assert.doesNotMatch(project.readFile('Alongside/Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
  });

  it('enables the background modes of location sharing and step sync', () => {
    // Prebuild always applies expo-task-manager's plugin, which adds `fetch`.
    assert.deepEqual(
      new Set(infoPlist.UIBackgroundModes as string[]),
      new Set(['fetch', 'location', 'processing']),
    );
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('starts React Native in the app delegate, which a background launch also runs', () => {
    assert.match(project.readFile('Alongside/AppDelegate.swift'), /factory\.startReactNative\(/);
  });

  it('registers the alongside URL scheme', () => {
    assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"alongside"/);
  });

  it('has a privacy manifest that declares no tracking', () => {
    assert.equal(readPlist('Alongside/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  });

  it('offers the widget in the small and medium sizes', () => {
    assert.match(
      project.readFile('ExpoWidgetsTarget/StepsWidget.swift'),
      /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
    );
  });

  it('links the native code of every adapter', () => {
    const expectedPackages = [
      ...SHARED_NATIVE_PACKAGES,
      '@expo/ui',
      'expo-widgets',
      'react-native-health',
      'react-native-watch-connectivity',
    ];

    assert.deepEqual(project.filterLinkedPackages(expectedPackages), expectedPackages);
  });

  it('uses react-native-health without setBridge:, which React Native has removed', () => {
    const source = project.readFile(
      '../node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m',
    );

    assert.equal(source.includes('setBridge:'), false);
  });

  it('uses react-native-health with the native methods inherited instead of copied', () => {
    assert.match(
      project.readFile('../node_modules/react-native-health/index.js'),
      /Object\.create\(AppleHealthKit/,
    );
  });

  it('names the watch library’s pod differently from the system framework', () => {
    assert.match(
      project.readFile(`${WATCH_LIBRARY_PATH}/RNWatchConnectivity.podspec`),
      /s\.name += "RNWatchConnectivity"/,
    );
  });

  it('holds a background task while it handles a watch command', () => {
    assert.match(
      project.readFile(`${WATCH_LIBRARY_PATH}/ios/WatchConnectivity.mm`),
      /beginBackgroundTask/,
    );
  });

  // Autolinking skips a pod that requires a newer iOS, and the build still succeeds.
  it('has the deployment target that the billing pod requires', () => {
    const podfileProperties = JSON.parse(project.readFile('Podfile.properties.json'));
    const podspec = project.readFile('../modules/store-billing/ios/StoreBilling.podspec');

    assert.equal(podspec.match(/:ios => '(.+)'/)?.[1], podfileProperties['ios.deploymentTarget']);
  });
});
