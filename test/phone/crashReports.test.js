import * as crashlytics from '@react-native-firebase/crashlytics'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { Text, TurboModuleRegistry } from 'react-native'

import CrashBoundary from '../../app/components/core/CrashBoundary'
import { launchApp, press } from './support/app'
import { newUser } from './support/people'

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  setUserId: jest.fn(),
  recordError: jest.fn(),
  log: jest.fn(),
}))

const findModule = TurboModuleRegistry.get

function buildWithFirebase(isBuiltIn) {
  jest.clearAllMocks()
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => (name === 'NativeRNFBTurboApp' ? isBuiltIn && {} : findModule(name)))
}

/** Renders a screen that throws, and mends it for the next try. Returns the error. */
function crashOnce() {
  const error = new Error('A fault for the test')
  let isBroken = true
  function Fragile() {
    if (isBroken) throw error
    return <Text>Back at the stove</Text>
  }

  const logging = jest.spyOn(console, 'error').mockImplementation(() => {})
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  )
  logging.mockRestore()
  isBroken = false
  return error
}

test('reports name the user by id alone, and nobody after signing out', async () => {
  buildWithFirebase(true)
  const ada = await newUser('Ada')
  const { session } = await launchApp({ user: ada })

  await act(session.signOut)

  expect(crashlytics.setUserId.mock.calls.map(([, id]) => id)).toEqual(['', ada.id, ''])
})

test('a screen that throws is reported, and Retry brings the app back', async () => {
  buildWithFirebase(true)
  const error = crashOnce()

  await waitFor(() => expect(crashlytics.recordError).toHaveBeenCalledWith('crashlytics', error))
  await press('Retry')

  expect(screen.getByText('Back at the stove')).toBeOnTheScreen()
})

test('when Crashlytics fails, the report is dropped and the app carries on', async () => {
  buildWithFirebase(true)
  crashlytics.getCrashlytics.mockImplementationOnce(() => {
    throw new Error('No Firebase app has been created')
  })
  crashOnce()

  await press('Retry')

  expect(screen.getByText('Back at the stove')).toBeOnTheScreen()
  expect(crashlytics.recordError).not.toHaveBeenCalled()
})

test('without the native module, Crashlytics is never called', async () => {
  buildWithFirebase(false)
  await launchApp({ user: await newUser('Ada') })
  crashOnce()

  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled()
})
