import NetInfo from '@react-native-community/netinfo'

/** Calls the listener with whether the device has a network. Returns a function that stops it. */
export function watchNetwork(serverUrl, listener) {
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityTest: async reply => reply.ok })
  return NetInfo.addEventListener(state => listener(state.isConnected !== false))
}
