const { FIREBASE_PACKAGES, hasFirebase } = require('./plugins/firebaseFiles')

const UNLINKED = { platforms: { android: null, ios: null } }

// Firebase's native code does not build or start without its files, so it is then left out.
module.exports = {
  dependencies: hasFirebase ? {} : Object.fromEntries(FIREBASE_PACKAGES.map(name => [name, UNLINKED])),
}
