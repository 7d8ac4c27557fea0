import type { ExpoConfig } from 'expo/config';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

type Plugins = NonNullable<ExpoConfig['plugins']>;
type PrivacyManifest = Required<NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>>;
type CollectedData = PrivacyManifest['NSPrivacyCollectedDataTypes'][number];
type AccessedApi = PrivacyManifest['NSPrivacyAccessedAPITypes'][number];

const { env } = process;

const APP_ID = env.APP_ID || 'app.alongside.mobile';
const APP_GROUP = `group.${APP_ID}`;
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#191614';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const MOTION_USAGE = 'Alongside uses your phone’s motion sensor to count your steps.';
const WIDGET_LABEL = 'Steps together';
const WIDGET_DESCRIPTION = 'Today’s progress for you and your partner.';

function validateReleaseSettings(): void {
  for (const name of ['API_URL', 'TERMS_URL', 'PRIVACY_URL']) {
    const value = env[name] ?? '';
    if (!/^https:\/\/\S+$/.test(value)) {
      throw new Error(
        `${name} must be an https:// URL in a release build, received "${value}". Set it in .env.`,
      );
    }
  }
}

// Expo CLI sets this whenever it creates a release bundle, also from Xcode and Gradle.
if (env.NODE_ENV === 'production') validateReleaseSettings();

/** Returns a privacy manifest entry for data that is used only to run the app. */
function declareCollectedData(type: string, { isLinkedToUser = true } = {}): CollectedData {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

/** Returns a privacy manifest entry for one of Apple's required-reason API categories. */
function declareAccessedApi(category: string, reasonCodes: string[]): AccessedApi {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasonCodes,
  };
}

function declareAndroidWidget(
  options: Pick<AndroidWidget, 'name' | 'minWidth' | 'targetCellWidth' | 'previewImage'>,
): AndroidWidget {
  return {
    ...options,
    label: WIDGET_LABEL,
    description: WIDGET_DESCRIPTION,
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // Android's minimum. The periodic redraw applies midnight and Plus expiry without a network.
    updatePeriodMillis: 30 * 60_000,
  };
}

// The Sentry plugin uploads debug symbols during the build and fails it without a token.
const sentryPlugins: Plugins = env.SENTRY_AUTH_TOKEN
  ? [['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }]]
  : [];

const config: ExpoConfig = {
  name: 'Alongside',
  slug: 'alongside',
  scheme: 'alongside',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: {
    apiUrl: env.API_URL,
    sentryDsn: env.SENTRY_DSN,
    termsUrl: env.TERMS_URL,
    privacyUrl: env.PRIVACY_URL,
    hasGoogleMapsKey: Boolean(env.GOOGLE_MAPS_API_KEY),
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    appleTeamId: env.APPLE_TEAM_ID,
    // expo-maps draws nothing below iOS 17.
    deploymentTarget: '17.0',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        declareCollectedData('Name'),
        declareCollectedData('EmailAddress'),
        declareCollectedData('PhoneNumber'),
        declareCollectedData('UserID'),
        declareCollectedData('DeviceID'),
        declareCollectedData('Health'),
        declareCollectedData('Fitness'),
        declareCollectedData('CoarseLocation'),
        declareCollectedData('PreciseLocation'),
        declareCollectedData('PurchaseHistory'),
        declareCollectedData('OtherUserContent'),
        declareCollectedData('CrashData', { isLinkedToUser: false }),
      ],
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', ['CA92.1', '1C8F.1']),
        declareAccessedApi('FileTimestamp', ['C617.1']),
        declareAccessedApi('SystemBootTime', ['35F9.1']),
        declareAccessedApi('DiskSpace', ['E174.1']),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    config: { googleMaps: { apiKey: env.GOOGLE_MAPS_API_KEY } },
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.POST_NOTIFICATIONS',
      // Restores scheduled notifications and background tasks after a restart.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'com.android.vending.BILLING',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Alongside reads your step count, and nothing else, to show your progress and streaks.',
        // App Store validation requires this string because the library links HealthKit's write API.
        healthUpdatePermission:
          'Alongside only reads your steps. It never adds anything to Health.',
      },
    ],
    'react-native-health-connect',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Alongside uses your location to map and measure your walk. Your partner sees it only if you choose to share it.',
        locationAlwaysAndWhenInUsePermission:
          'Continuous sharing shows your partner where you are between walks, even when Alongside is closed. You can stop it at any time.',
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: '#C4453F' }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: 'StepsWidget',
            displayName: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
          './node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
        ],
        widgets: [
          declareAndroidWidget({
            name: 'SmallStepsWidget',
            minWidth: '110dp',
            targetCellWidth: 2,
            previewImage: './assets/widget-preview-small.png',
          }),
          declareAndroidWidget({
            name: 'MediumStepsWidget',
            minWidth: '250dp',
            targetCellWidth: 4,
            previewImage: './assets/widget-preview-medium.png',
          }),
        ],
      },
    ],
    ['@bacons/apple-targets', { root: './watch-app' }],
    ...sentryPlugins,
  ],
};

export default config;
