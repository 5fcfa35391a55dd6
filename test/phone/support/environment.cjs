const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

/** jest-expo swaps fetch for a stub that always succeeds. This carries Node's own in, for nativeModules.js to put back. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup()
    this.global.nodeNetworking = {
      fetch,
      Request,
      Response,
      Headers,
      AbortController,
      AbortSignal,
      ReadableStream,
      Blob,
    }
  }
}
