import { screen } from '@testing-library/react-native'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import { Linking } from 'react-native'

import { launchApp, press, type } from './support/app'
import { newUser } from './support/people'

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

test("denied access to photos links to the system's settings, and the recipe is saved without a picture", async () => {
  const ada = await newUser('Ada')
  await launchApp({ user: ada, url: 'tablemates://write' })
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })
  await type('Title', 'Soup')

  await press('Add photo')
  await press('Open Settings')
  await press('Save')

  await screen.findByText('Saved to your recipes')
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
  expect(await ada.list('/recipes')).toMatchObject([{ title: 'Soup', imageUrl: null }])
})
