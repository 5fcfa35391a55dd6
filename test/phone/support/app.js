import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import App from '../../../App'
import { credentialsIn } from '../../../app/auth/credentials'
import secretStorage from '../../../app/platform/secretStorage'
import AppStores from '../../../app/store/AppStores'
import { SERVER_URL } from './people'

const credentials = credentialsIn(secretStorage)

beforeEach(async () => {
  // Replies come from a real server, at moments that no act() could wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false
  global.fetch = global.nodeNetworking.fetch
  await Promise.all([AsyncStorage.clear(), credentials.remove()])
})

/** Starts the app, signed in as `user` if given, and opened by the link `url` if given. Call it again to restart. */
export async function launchApp({ user, url = null } = {}) {
  if (user) await credentials.write({ token: user.token, user })
  Linking.getInitialURL.mockResolvedValue(url)
  Linking.addEventListener.mockClear()
  NetInfo.addEventListener.mockClear()

  const stores = new AppStores({ serverUrl: SERVER_URL })
  if (!screen.isDetached) screen.unmount()
  render(<App stores={stores} />)
  await screen.findAllByRole('button')
  return stores
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** A link that arrives while the app is running. */
export function receiveLink(url) {
  return act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })))
}

export function setAirplaneMode(isOn) {
  global.fetch = isOn ? () => Promise.reject(new TypeError('Network request failed')) : global.nodeNetworking.fetch
  return act(async () => NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected: !isOn })))
}
