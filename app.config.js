const { version } = require('./package.json')

const CREAM = '#efede3'

module.exports = {
  name: 'Tablemates',
  slug: 'tablemates',
  scheme: 'tablemates',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  backgroundColor: CREAM,
  ios: { bundleIdentifier: 'app.tablemates', supportsTablet: true },
  android: {
    package: 'app.tablemates',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CREAM },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: process.env.TABLEMATES_WEB_BUILD ? '/app' : undefined },
  plugins: [['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: CREAM }]],
}
