// Stand-ins for what only a phone has. A test file may mock more, or override these.
import { configure } from '@testing-library/react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('expo-crypto', () => ({ getRandomValues: bytes => require('node:crypto').randomFillSync(bytes) }))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }))
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: path => `tablemates:/${path}` }))

jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    getItemAsync: async key => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async key => void secrets.delete(key),
  }
})

// Nothing is laid out here, so the list is told that it has a tall screen and short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}))

for (const [name, value] of Object.entries(global.nodeNetworking)) {
  Object.defineProperty(global, name, { value, writable: true, configurable: true })
}

// The device's clock starts on the same Monday morning as the server's, and runs.
const realNow = Date.now
const now = () => realNow() + Number(process.env.CLOCK_OFFSET_MS)
global.Date = class extends Date {
  constructor(...parts) {
    super(...(parts.length > 0 ? parts : [Date.now()]))
  }

  static now = now
}

configure({ asyncUtilTimeout: 30_000 })
