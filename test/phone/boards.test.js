import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking, RefreshControl } from 'react-native'

import { launchApp, press, receiveLink, type } from './support/app'
import { newUser } from './support/people'

const redirectOf = async url => (await fetch(url, { redirect: 'manual' })).headers.get('location')

/** What the phone's browser does with the sign-in page: it ends at a link back into the app. */
const approve = async url => redirectOf(await redirectOf(url))

test("connecting goes through the phone's browser and back, and a mapped board is imported", async () => {
  const ada = await newUser('Ada')
  const { session } = await launchApp({ user: ada, url: 'tablemates://boards' })

  await press('Connect Pinterest')
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled())
  const wayBack = await approve(Linking.openURL.mock.lastCall[0])
  expect(wayBack).toMatch(/^tablemates:\/\/boards\/return\?code=/)
  await receiveLink(wayBack)
  await press(/Weeknights/)
  await type('New collection', 'Dinners')
  await press('Create and import')

  expect(await screen.findByText(/Goes to Dinners\s+Synced/)).toBeOnTheScreen()
  await waitFor(() => expect(session.account.collections.all[0].recipes[0].title).toBe('Red lentil soup'))
})

test('the way back also works when the app was closed meanwhile', async () => {
  const ada = await newUser('Ada')
  const { url } = await ada.get('/boards/authorize?app=phone')

  await launchApp({ user: ada, url: await approve(url) })

  expect(await screen.findByText('Pick a board to import')).toBeOnTheScreen()
})

test('pulling to refresh syncs the boards', async () => {
  const ada = await newUser('Ada')
  const { url } = await ada.get('/boards/authorize')
  const answer = Object.fromEntries(new URL(await redirectOf(url)).searchParams)
  const { boards } = await ada.post('/boards/connect', answer)
  const collection = await ada.post('/collections', { name: 'Dinners' })
  await ada.post('/boards/links', { externalBoardId: boards[0].id, collectionId: collection.id })
  const lastSync = async () => Date.parse((await ada.list('/boards/links'))[0].lastSyncedAt)
  await waitFor(async () => expect(await lastSync()).not.toBeNaN())
  const imported = await lastSync()
  await launchApp({ user: ada, url: 'tablemates://recipes' })
  await screen.findByText('Red lentil soup')

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh')

  await waitFor(async () => expect(await lastSync()).toBeGreaterThan(imported))
})
