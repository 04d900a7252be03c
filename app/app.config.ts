import type { ExpoConfig } from 'expo/config';

const ID = 'ca.mitaine.app';

// Apple grants this entitlement on request, and a build that claims it without that fails to sign.
const criticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';

const PROMPTS = {
  fr: {
    NSCameraUsageDescription:
      'Mitaine utilise l’appareil photo pour lire le code QR de la montre, prendre des photos et faire des appels vidéo.',
    NSPhotoLibraryUsageDescription:
      'Mitaine n’accède qu’aux photos que vous choisissez.',
    NSMicrophoneUsageDescription:
      'Mitaine utilise le micro pour vos appels et vos messages vocaux.',
  },
  en: {
    NSCameraUsageDescription:
      'Mitaine uses the camera to read the watch’s QR code, take photos and make video calls.',
    NSPhotoLibraryUsageDescription:
      'Mitaine sees only the photos that you choose.',
    NSMicrophoneUsageDescription:
      'Mitaine uses the microphone for your calls and voice messages.',
  },
};

const config: ExpoConfig = {
  name: 'Mitaine',
  slug: 'mitaine',
  scheme: 'mitaine',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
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
      // Keeps a call going when the phone is locked or another app is opened.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the child's positions out of Canada.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      backgroundColor: '#0D4C92',
    },
  },
  plugins: [
    '@config-plugins/react-native-webrtc',
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-camera',
    'expo-font',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: Object.keys(PROMPTS) }],
    [
      'expo-notifications',
      {
        icon: './src/assets/notification-icon.png',
        color: '#0D4C92',
        sounds: ['./src/assets/sounds/sos.wav', './src/assets/sounds/call.wav'],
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
  ],
  extra: {
    serverUrl: process.env.PUBLIC_URL ?? 'http://localhost:3000',
    criticalAlerts,
  },
};

export default config;
