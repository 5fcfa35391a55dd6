import Constants from 'expo-constants'

// `npm run phone` runs the server beside Expo's own, so a phone in development finds it on the same host.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1'

export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:3000`).replace(/\/+$/, '')

export const APP_BASE_PATH = undefined
