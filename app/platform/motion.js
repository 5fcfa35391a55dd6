import { Platform } from 'react-native'

export const canAnimateNatively = Platform.OS !== 'web'
