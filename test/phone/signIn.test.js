import { screen } from '@testing-library/react-native'
import { getItemAsync } from 'expo-secure-store'

import { launchApp, press, type } from './support/app'
import { newUser } from './support/people'

test('signing in keeps the token in the secure store, and a restart opens signed in', async () => {
  const ada = await newUser('Ada')
  await launchApp()

  await type('E-mail', ada.email)
  await type('Password', ada.password)
  await press('Sign in')
  await screen.findByRole('tab', { name: 'Recipes' })
  expect(JSON.parse(await getItemAsync('tablemates.credentials')).user.id).toBe(ada.id)

  const { session } = await launchApp()
  expect(session.account.me.displayName).toBe('Ada')
})

test("a wrong password shows the server's message and keeps the address", async () => {
  const ada = await newUser('Ada')
  await launchApp()

  await type('E-mail', ada.email)
  await type('Password', 'not the password')
  await press('Sign in')

  expect(await screen.findByText(/e-mail.*password/i)).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(ada.email)
})
