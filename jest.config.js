const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'mobx.*',
  'uuid',
  'axios',
  'standard-navigation',
]

const projectFor = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone', '<rootDir>/app', '<rootDir>/domain'],
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  testEnvironment: '<rootDir>/test/phone/support/environment.cjs',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeModules.js'],
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`],
})

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: '<rootDir>/test/phone/support/startServers.cjs',
  globalTeardown: '<rootDir>/test/phone/support/stopServers.cjs',
  testTimeout: 120_000,
}
