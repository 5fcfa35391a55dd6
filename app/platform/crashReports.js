import { TurboModuleRegistry } from 'react-native'

// Expo Go, and a build made without Firebase's files, lack the native module. There the import itself would throw.
async function withCrashlytics(send) {
  try {
    if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return
    const library = require('@react-native-firebase/crashlytics')
    await send(library, library.getCrashlytics())
  } catch {
    // A report that cannot be sent is dropped.
  }
}

/** Names the user in later reports, by id alone, or nobody with null. It also starts the catching of uncaught errors. */
export function identifyInReports(userId) {
  return withCrashlytics(({ setUserId }, crashlytics) => setUserId(crashlytics, userId ?? ''))
}

/** Reports an error that the app survived. `circumstance` is logged with it, and must hold nothing of the user's. */
export function reportFault(error, circumstance) {
  return withCrashlytics(({ log, recordError }, crashlytics) => {
    log(crashlytics, circumstance)
    recordError(crashlytics, error instanceof Error ? error : new Error(String(error)))
  })
}
