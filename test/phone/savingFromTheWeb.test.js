import { act, screen, waitFor } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { ShareIntentModule } from 'expo-share-intent'
import { BackHandler, Platform } from 'react-native'

import { launchApp, press, receiveLink, setAirplaneMode, type } from './support/app'
import { MONDAY, newUser, SITE_URL } from './support/people'

// The library's own hook runs, over a stand-in for its native side: that keeps a share until it is cleared.
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
  const listeners = new Set()
  let kept = null
  const announce = () => kept && listeners.forEach(listener => listener({ value: kept }))
  const module = {
    keep: value => (kept = value),
    announce,
    getShareIntent: () => Promise.resolve().then(announce),
    clearShareIntent: () => (kept = null),
    addListener(event, listener) {
      if (event === 'onChange') listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  }
  return { __esModule: true, default: module }
})

// On iOS the share extension opens the app with this address.
const mockShareUrl = 'tablemates://dataUrl=tablematesShareKey#weburl'
jest.mock('expo-linking', () => ({
  createURL: path => `tablemates:/${path}`,
  useLinkingURL: () => (require('react-native').Platform.OS === 'ios' ? mockShareUrl : null),
}))

const SOUP_URL = `${SITE_URL}/lentil-soup.html`
const importLink = url => `tablemates://import?url=${encodeURIComponent(url)}`

function keepShare(url) {
  const shared = { ios: JSON.stringify({ weburls: [{ url, meta: '{}' }] }), android: { text: `So good! ${url}` } }
  ShareIntentModule.keep(shared[Platform.OS])
}

function launchByShare(user, url = SOUP_URL) {
  keepShare(url)
  return launchApp({ user, url: Platform.OS === 'ios' ? mockShareUrl : null })
}

function shareWhileRunning(url = SOUP_URL) {
  keepShare(url)
  return act(async () => ShareIntentModule.announce())
}

const findPreview = () => screen.findByDisplayValue('Red lentil soup')
const openPreviews = () => screen.queryAllByText('Save from the web', { includeHiddenElements: true })
const titlesOf = async user => (await user.list('/recipes')).map(recipe => recipe.title)

afterEach(() => jest.restoreAllMocks())

test('one tap takes a share that starts the app to a saved recipe', async () => {
  const ada = await newUser('Ada')
  await launchByShare(ada)
  await findPreview()
  expect(await titlesOf(ada)).toEqual([])

  await press('Save')

  await screen.findByText('Saved to your recipes')
  expect(await ada.list('/recipes')).toMatchObject([{ title: 'Red lentil soup', sourceKind: 'web' }])
  expect(openPreviews()).toHaveLength(0)
})

test('one tap takes a share into the running app to a planned dinner', async () => {
  const ada = await newUser('Ada')
  await launchApp({ user: ada })
  await shareWhileRunning()

  await press('Save and plan · Mon')

  await screen.findByText('Saved and planned for Monday dinner')
  await waitFor(async () =>
    expect(await ada.list(`/plan?weekStart=${MONDAY}`)).toMatchObject([
      { date: MONDAY, meal: 'dinner', recipe: { title: 'Red lentil soup' } },
    ]),
  )
})

test('a tablemates:// link opens once, and another link leaves an edited preview as it is', async () => {
  const { waitingLinks } = await launchApp({ user: await newUser('Ada'), url: importLink(SOUP_URL) })
  await findPreview()
  await type('Title', 'My soup')

  await shareWhileRunning()
  await waitFor(() => expect(waitingLinks.links).toEqual([]))
  await receiveLink(importLink(`${SITE_URL}/no-recipe.html`))
  await screen.findByText("Couldn't read this page")
  await waitFor(() => expect(openPreviews()).toHaveLength(2))
  await press('Close')

  expect(await screen.findByDisplayValue('My soup')).toBeOnTheScreen()
})

test('a share waits while signed out, through a restart', async () => {
  const ada = await newUser('Ada')
  await launchByShare(null)
  await screen.findByText('Your link is waiting')

  await launchApp()
  await type('E-mail', ada.email)
  await type('Password', ada.password)
  await press('Sign in')

  await findPreview()
  expect(openPreviews()).toHaveLength(1)
})

test('a share waits in airplane mode, through a restart, and opens once', async () => {
  await launchApp({ user: await newUser('Ada') })
  await setAirplaneMode(true)
  await shareWhileRunning()
  await screen.findByText(/The link will open when you are back/)

  await launchApp()
  expect(openPreviews()).toHaveLength(0)
  await setAirplaneMode(false)

  await findPreview()
  expect(openPreviews()).toHaveLength(1)
  expect((await launchApp()).waitingLinks.links).toEqual([])
})

test('a page that refuses the server is loaded by the phone, which keeps its token to itself', async () => {
  const ada = await newUser('Ada')
  const url = `${SITE_URL}/phones-only`

  await launchApp({ user: ada, url: importLink(url) })
  await press('Save')

  await screen.findByText('Saved to your recipes')
  expect(await ada.list('/recipes')).toMatchObject([{ title: 'Red lentil soup', sourceKind: 'web' }])
})

test('a page that refuses the phone too gives the cause, and the form with its address', async () => {
  await launchApp({ user: await newUser('Ada'), url: importLink(`${SITE_URL}/refusing`) })

  await screen.findByText('The site refused to show us the page.')
  expect(screen.getByLabelText('Source address')).toHaveDisplayValue(`${SITE_URL}/refusing`)
})

test("the clipboard is read on Paste alone, and Android's back button asks before dropping an edit", async () => {
  const readClipboard = jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue(SOUP_URL)
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await launchApp({ user: await newUser('Ada'), url: 'tablemates://import' })
  await screen.findByLabelText('Recipe link')
  expect(readClipboard).not.toHaveBeenCalled()
  await press('Paste')
  await findPreview()
  await type('Servings', '6')

  await act(async () => listen.mock.calls.at(-1)[1]())

  await screen.findByText('Discard your changes?')
  await press('Cancel')
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('6')
})
