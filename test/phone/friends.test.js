import { act, screen, waitFor } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { Share } from 'react-native'

import { launchApp, press, receiveLink, setAirplaneMode, type } from './support/app'
import { addRecipe, MONDAY, newUser } from './support/people'

// All phone tests share one server, so a name that is searched for must be its own.
const uniqueName = name => `${name} ${randomUUID().slice(0, 8)}`

async function cookWithFavourite(name, title) {
  const cook = await newUser(name)
  const recipe = await addRecipe(cook, title, ['300 g red lentils'])
  await cook.put(`/recipes/${recipe.id}/favourite`)
  return cook
}

const appLinkOf = invite => `tablemates://invite/${invite.url.split('/').at(-1)}`

// The app carries on while the test talks to the server.
const meanwhile = work => act(() => work)

const pullToRefresh = () => act(() => screen.getByTestId('feed').props.refreshControl.props.onRefresh())

test('find a friend, see their favourite once they accept, plan it, and keep it when they leave', async () => {
  const [ada, ben] = await Promise.all([newUser('Ada'), cookWithFavourite(uniqueName('Ben'), 'Dal')])
  await launchApp({ user: ada })

  await press('Find friends')
  await type('Find people by name', ben.displayName.toUpperCase())
  await press('Add friend')
  await screen.findByText(`Request sent to ${ben.displayName}`)
  await press('Back')
  const [request] = await meanwhile(ben.list('/friends'))
  await meanwhile(ben.post(`/friends/${request.id}/accept`))
  await pullToRefresh()

  await screen.findByText('Favourited this')
  await press('Add to plan · Mon')
  await waitFor(async () => expect(await ada.list(`/plan?weekStart=${MONDAY}`)).toHaveLength(1))
  await meanwhile(ben.delete(`/friends/${request.id}`))
  await pullToRefresh()

  await screen.findByText('Cooking is better with friends')
  expect(screen.queryByText('Favourited this')).toBeNull()
  expect(screen.getByRole('link', { name: 'Tonight: Dal' })).toBeOnTheScreen()
})

test('an invite that starts the app waits through a restart and sign-up, and connects with one tap', async () => {
  const ben = await cookWithFavourite('Ben', 'Dal')
  await launchApp({ url: appLinkOf(await ben.post('/invites')) })
  await screen.findByText('Ben invited you')

  await launchApp()
  await press('Create an account')
  await type('Display name', 'Ada')
  await type('E-mail', `${randomUUID()}@example.com`)
  await type('Password', 'a good long password')
  await press('Sign up')
  await press('Accept')

  expect(await screen.findByRole('link', { name: 'Dal' })).toBeOnTheScreen()
  expect(await meanwhile(ben.list('/friends'))).toMatchObject([{ status: 'accepted', user: { displayName: 'Ada' } }])
})

test('an invite that arrives while the app runs is refused offline, and accepted once back', async () => {
  const [ada, ben] = await Promise.all([newUser('Ada'), cookWithFavourite('Ben', 'Dal')])
  const invite = await ben.post('/invites')
  const { toasts } = await launchApp({ user: ada })
  await receiveLink(appLinkOf(invite))
  await screen.findByText('Ben invited you')

  await setAirplaneMode(true)
  await press('Accept')
  await waitFor(() => expect(toasts.current.message).toBe("You're offline"))
  await setAirplaneMode(false)
  await press('Accept')

  expect(await screen.findByRole('link', { name: 'Dal' })).toBeOnTheScreen()
})

test('an invite that arrives in airplane mode opens after a restart', async () => {
  const [ada, ben] = await Promise.all([newUser('Ada'), newUser('Ben')])
  const invite = await ben.post('/invites')
  const { waitingLinks } = await launchApp({ user: ada })
  await setAirplaneMode(true)
  await receiveLink(appLinkOf(invite))
  await waitFor(() => expect(waitingLinks.links).toHaveLength(1))

  screen.unmount()
  await setAirplaneMode(false)
  await launchApp()

  expect(await screen.findByText('Ben invited you')).toBeOnTheScreen()
})

test("an invite goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  const ada = await newUser('Ada')
  await launchApp({ user: ada })

  await press('Friends')
  await press('Invite a friend')
  await screen.findByLabelText('QR code of the invite link')
  await press('Share link')

  const [{ url, message }] = share.mock.calls[0]
  const { inviter } = await meanwhile(ada.get(`/invites/by-token/${(url ?? message).split('/').at(-1)}`))
  expect(inviter.id).toBe(ada.id)
})

test('a waiting request shows on Home, and accepting it opens their profile to me', async () => {
  const [ada, ben] = await Promise.all([newUser('Ada'), cookWithFavourite('Ben', 'Dal')])
  await ben.patch('/account', { planVisibility: 'private' })
  await ben.post('/friends', { userId: ada.id })
  await launchApp({ user: ada })

  await press('Friends, 1 request waiting')
  await press('Accept')
  await screen.findByText(/^You and Ben now see each other's recipes/)
  await press(/Ben/, 'link')

  await screen.findByRole('tab', { name: 'Favourites', selected: true })
  await press('This week', 'tab')
  expect(await screen.findByText('This plan is private')).toBeOnTheScreen()
})
