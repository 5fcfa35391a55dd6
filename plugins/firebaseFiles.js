const { existsSync } = require('node:fs')
const path = require('node:path')

function findFile(name) {
  const file = path.resolve(__dirname, '..', name)
  return existsSync(file) ? file : undefined
}

// Each platform's file from the Firebase console. A build service hands them over by these variables.
const firebaseFiles = {
  android: findFile(process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json'),
  ios: findFile(process.env.GOOGLE_SERVICES_PLIST ?? 'GoogleService-Info.plist'),
}

module.exports = {
  firebaseFiles,
  hasFirebase: Boolean(firebaseFiles.android ?? firebaseFiles.ios),
  FIREBASE_PACKAGES: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
}
