import { act, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard } from 'react-native'

import deviceStorage from '../../app/platform/deviceStorage'
import secretStorage from '../../app/platform/secretStorage'
import { launchApp, press, receiveLink, type } from './support/app'
import { addRecipe, newUser } from './support/people'

async function launchWithSheet() {
  const ada = await newUser('Ada')
  await addRecipe(ada, 'Pancakes', ['200 g flour'])
  const stores = await launchApp({ user: ada })
  await press('Recipes', 'tab')
  await press('Add to plan · Mon')
  await press('Change')
  await screen.findByRole('radio', { name: 'Lunch' })
  return { ada, stores }
}

test('a secure store that cannot be read leads to signing in', async () => {
  jest.spyOn(secretStorage, 'read').mockRejectedValueOnce(new Error('Could not decrypt the value'))
  await launchApp()
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

test('a sheet puts the keyboard away and hides the screen from a screen reader, until Back closes it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await launchWithSheet()
  expect(dismiss).toHaveBeenCalled()
  expect(screen.queryByRole('tab', { name: 'Plan' })).toBeNull()

  const [, goBack] = listen.mock.lastCall
  await act(async () => goBack())
  expect(screen.queryByRole('radio', { name: 'Lunch' })).toBeNull()
  expect(screen.getByRole('tab', { name: 'Plan' })).toBeOnTheScreen()
})

test('a session that ends under an open sheet leads to signing in', async () => {
  const { ada, stores } = await launchWithSheet()
  await ada.post('/auth/logout')
  await act(async () => stores.session.account?.refresh())
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

test("a sheet's input keeps its own text, and hands it to the form", async () => {
  const ada = await newUser('Ada')
  await launchApp({ user: ada })
  await press('Recipes', 'tab')
  await press('Collections', 'tab')
  await press('New collection')
  await type('Name', 'Soups')
  expect(screen.getByLabelText('Name')).not.toHaveProp('value')
  await press('Create')
  await waitFor(async () => expect(await ada.list('/collections')).toMatchObject([{ name: 'Soups' }]))
})

test("a toast stands above the keyboard, and above a footer in the preset's double-size text", async () => {
  await launchApp()
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } }))
  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 300 + 2 * 76 })
})

test('a link that arrives under an open sheet closes it', async () => {
  await launchWithSheet()
  await receiveLink('tablemates://friends')
  expect(await screen.findByRole('button', { name: 'Invite a friend' })).toBeOnTheScreen()
  expect(screen.queryByRole('radio', { name: 'Lunch' })).toBeNull()
})

test('a screen that lies buried is opened afresh, since a native stack cannot be reordered', async () => {
  const ada = await newUser('Ada')
  const [soup, pie] = [await addRecipe(ada, 'Soup', ['1 leek']), await addRecipe(ada, 'Pie', ['1 pear'])]
  await launchApp({ user: ada })
  for (const { id } of [soup, pie, soup, soup]) await receiveLink(`tablemates://recipes/${id}`)

  for (const name of ['Soup', 'Pie', 'Soup']) {
    await screen.findByRole('heading', { name })
    await press('Back')
  }
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen()
})

test("a screen reader says a field's fault", async () => {
  await launchApp()
  await press('Sign in')
  const [fault] = await screen.findAllByRole('alert')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(fault.props.children)
})

test('the device gives back every key, however many', async () => {
  const pairs = Array.from({ length: 450 }, (_, number) => [`many/${number}`, { number }])
  await deviceStorage.write(pairs)
  expect(await deviceStorage.read('many/')).toEqual(pairs)
})
