import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import { getItemAsync } from 'expo-secure-store'
import { shareAsync } from 'expo-sharing'
import { readFileSync } from 'node:fs'
import { Linking, Platform, Share } from 'react-native'

import { shareLink } from '../../app/platform/share'
import { launchApp, press, setAirplaneMode } from './support/app'
import { addRecipe, newUser } from './support/people'

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static contents = new Map()
    constructor(...parts) {
      this.uri = parts.join('/')
    }
    create() {}
    write = content => this.constructor.contents.set(this.uri, content)
    arrayBuffer = async () => Uint8Array.from(this.constructor.contents.get(this.uri)).buffer
  },
}))

async function openSettings() {
  const ada = await newUser('Ada')
  await addRecipe(ada, 'Pancakes', ['200 g flour'])
  jest.clearAllMocks()
  await launchApp({ user: ada, url: 'tablemates://settings' })
  return ada
}

function holdPhoto() {
  File.contents.set('file:///photo.jpg', readFileSync('test/pages/lentil-soup.jpg'))
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true })
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.jpg' }] })
}

test("denied access to photos skips the picture, and links to the system's settings", async () => {
  const ada = await openSettings()
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })

  await press('Add photo')
  await press('Open Settings')

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
  expect((await ada.get('/account')).avatarUrl).toBeNull()

  holdPhoto()
  await press('Add photo')
  await screen.findByRole('button', { name: 'Remove photo' })
  expect(screen.queryByText('Open Settings')).toBeNull()
  expect((await ada.get('/account')).avatarUrl).toMatch(/^\/images\//)
})

test('a photo that could not be sent is sent by Retry, without choosing it again', async () => {
  await openSettings()
  await screen.findByText('Not connected')
  holdPhoto()
  await setAirplaneMode(true)

  await press('Add photo')
  await screen.findByRole('button', { name: 'Retry' })
  await setAirplaneMode(false)
  await press('Retry')

  await screen.findByRole('button', { name: 'Remove photo' })
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1)
})

test('the export goes to the share sheet as a file', async () => {
  await openSettings()

  await press(/Export my data/)

  const uri = 'file:///cache/tablemates-export.json'
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/json' }))
  expect(JSON.parse(File.contents.get(uri)).recipes[0].name).toBe('Pancakes')
})

test("a link is shared in the field that the platform's sheet reads", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await shareLink({ url: 'https://example.com/soup', title: 'Soup' })

  const field = Platform.select({ ios: 'url', android: 'message' })
  expect(share.mock.lastCall[0]).toEqual({ [field]: 'https://example.com/soup', title: 'Soup' })
})

test("signing out wipes the token and the device's copy", async () => {
  await openSettings()
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  await waitFor(async () => expect(await stored()).toContain('Pancakes'))

  await press('Sign out')

  await screen.findByRole('button', { name: 'Sign in' })
  await waitFor(async () => expect(await stored()).not.toContain('Pancakes'))
  expect(await getItemAsync('tablemates.credentials')).toBeNull()
})
