import type { ExpoConfig } from 'expo/config';

const ID = 'ca.mitaine.app';

// Apple grants this entitlement on request, and a build that claims it without that fails to sign.
const criticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';

// The location is never asked for, but Apple wants its text of any app that links Google Maps.
const PROMPTS = {
  fr: {
    NSCameraUsageDescription:
      'Mitaine utilise l’appareil photo pour lire le code QR de la montre, prendre des photos et faire des appels vidéo.',
    NSPhotoLibraryUsageDescription:
      'Mitaine n’accède qu’aux photos que vous choisissez.',
    NSMicrophoneUsageDescription:
      'Mitaine utilise le micro pour vos appels et vos messages vocaux.',
    NSLocationWhenInUseUsageDescription:
      'Mitaine affiche la position de la montre sur la carte et n’utilise pas celle de votre téléphone.',
  },
  en: {
    NSCameraUsageDescription:
      'Mitaine uses the camera to read the watch’s QR code, take photos and make video calls.',
    NSPhotoLibraryUsageDescription:
      'Mitaine sees only the photos that you choose.',
    NSMicrophoneUsageDescription:
      'Mitaine uses the microphone for your calls and voice messages.',
    NSLocationWhenInUseUsageDescription:
      'Mitaine shows the watch’s location on the map, and does not use your phone’s.',
  },
};

/** What the template and the libraries would ask for, and the app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // For a count on the app's icon, launcher by launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** What the server keeps of what the app sends, in Apple's terms. The places are those of zones. */
const COLLECTED_DATA = [
  'AudioData',
  'Contacts',
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PreciseLocation',
  'ProductInteraction',
  'UserID',
];

/** Apple refuses a build that calls these with no reason given. Each is from a library's own manifest. */
const API_REASONS = {
  DiskSpace: 'E174.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  UserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Mitaine',
  slug: 'mitaine',
  scheme: 'mitaine',
  version: '1.0.1',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  // Android follows these two only with expo-system-ui installed.
  userInterfaceStyle: 'light',
  backgroundColor: '#F8FAFC',
  icon: './src/assets/icon.png',
  locales: { fr: { ios: PROMPTS.fr }, en: { ios: PROMPTS.en } },
  ios: {
    bundleIdentifier: ID,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
    infoPlist: {
      ...PROMPTS.en,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      // Keeps a call going when the phone is locked or another app is opened.
      UIBackgroundModes: ['audio'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(type => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
        ([api, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        }),
      ),
    },
  },
  android: {
    package: ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the child's positions out of Canada.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    ],
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      backgroundColor: '#0D4C92',
    },
  },
  plugins: [
    '@config-plugins/react-native-webrtc',
    ['expo-audio', { enableBackgroundPlayback: false }],
    // Built with Xcode 27, an app that has no scene stops at launch. Expo's template has one from SDK 58.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-camera',
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-font',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: Object.keys(PROMPTS) }],
    [
      'expo-notifications',
      {
        icon: './src/assets/notification-icon.png',
        color: '#0D4C92',
        sounds: [
          './src/assets/sounds/sos.wav',
          './src/assets/sounds/call.wav',
          './src/assets/sounds/incallmanager_ringback.mp3',
        ],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/logo.png',
        imageWidth: 128,
        backgroundColor: '#F8FAFC',
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    './plugins/withCallService',
    './plugins/withoutDocumentsBackup',
    './plugins/withoutReplayedTap',
  ],
  extra: {
    serverUrl: process.env.PUBLIC_URL ?? 'http://localhost:3000',
    criticalAlerts,
  },
};

export default config;
