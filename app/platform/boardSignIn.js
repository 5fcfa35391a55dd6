import { Linking } from 'react-native'

/** Tells the server where to send the user after they have signed in with the pin-board service. */
export const RETURN_APP = 'phone'

export const openSignInPage = url => Linking.openURL(url)
