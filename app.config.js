const { version } = require('./package.json')
const { FIREBASE_PACKAGES, firebaseFiles, hasFirebase } = require('./plugins/firebaseFiles')

const CREAM = '#efede3'

const SHARE_TARGET = {
  iosShareExtensionName: 'Save to Tablemates',
  iosActivationRules: { NSExtensionActivationSupportsText: true, NSExtensionActivationSupportsWebURLWithMaxCount: 1 },
  androidIntentFilters: ['text/plain'],
}

const PHOTO_LIBRARY = {
  photosPermission: 'Tablemates uses the photos that you choose for your recipes and your profile picture.',
  cameraPermission: false,
  microphonePermission: false,
}

const isPlainHttp = /^http:/.test(process.env.EXPO_PUBLIC_SERVER_URL)
const HOME_SERVER = 'Tablemates reaches its server on your home network.'

const BUILD = {
  // A server on a home network may have no certificate. iOS allows that for local addresses by itself.
  android: { usesCleartextTraffic: isPlainHttp },
  ios: hasFirebase ? { useFrameworks: 'dynamic' } : {},
}

// The project template, the secure store and NetInfo ask for these, and the app uses none.
const UNUSED_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'ACCESS_WIFI_STATE']

module.exports = {
  name: 'Tablemates',
  slug: 'tablemates',
  scheme: 'tablemates',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  backgroundColor: CREAM,
  ios: {
    bundleIdentifier: 'app.tablemates',
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: isPlainHttp ? { NSLocalNetworkUsageDescription: HOME_SERVER } : {},
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.tablemates',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CREAM },
    googleServicesFile: firebaseFiles.android,
    blockedPermissions: UNUSED_PERMISSIONS.map(name => `android.permission.${name}`),
    // The server holds the data, and a token restored to another phone could not be decrypted there.
    allowBackup: false,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: process.env.TABLEMATES_WEB_BUILD ? '/app' : undefined },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: CREAM }],
    ['expo-share-intent', SHARE_TARGET],
    ['expo-image-picker', PHOTO_LIBRARY],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', BUILD],
    // The app's words are English, so a phone set to Hebrew or Arabic must not mirror its screens.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withRoomForRecipes',
    ...(hasFirebase ? FIREBASE_PACKAGES : []),
  ],
}
