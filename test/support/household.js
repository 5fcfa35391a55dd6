import assert from 'node:assert/strict'

import { addRecipe, befriend, invite, planDinner, uploadPicture } from './actions.js'
import { createClient, signUp } from './client.js'
import { eventually } from './eventually.js'
import { connect, linkBoard } from './pinterestUser.js'
import { MONDAY } from './server.js'

/**
 * Uses every feature of the server at `url` once, so that its tables hold something of each kind. The server was given
 * the `env` of `world`, which comes from `startOutsideWorld`.
 */
export async function furnishHousehold(url, world) {
  const [ada, ben, cleo] = [await signUp(url, 'Ada'), await signUp(url, 'Ben'), await signUp(url, 'Cleo')]
  await befriend(ada, ben)
  await ada.put(`/blocks/${cleo.id}`)
  await ada.post('/reports', { userId: cleo.id, reason: 'Spam' })
  await ada.post('/auth/reset', { email: ben.email })
  const { token: inviteToken } = await invite(ada)

  const picture = await uploadPicture(ben)
  await ada.patch('/account', { displayName: 'Ada 李 🍋', avatarUrl: await uploadPicture(ada) })
  const soup = await addRecipe(ben, 'Crème de lentilles', ['1/3 cup oil', '2 leeks'], { imageUrl: picture })
  await ben.put(`/recipes/${soup.id}/favourite`)
  await planDinner(ben, soup)

  const collection = await ada.post('/collections', { name: 'Soups' })
  await ada.put(`/collections/${collection.id}/recipes/${soup.id}`)
  await planDinner(ada, soup)
  await ada.post('/list/recipes', { weekStart: MONDAY, recipeId: (await addRecipe(ada)).id })
  const foil = await ada.post('/list/items', { weekStart: MONDAY, name: 'foil' })
  await ada.patch(`/list/items/${foil.id}`, { weekStart: MONDAY, checked: true })
  await ada.put('/list/aisles', { name: 'leeks', category: 'frozen' })

  await importBoard(ada, world)

  const week = `?weekStart=${MONDAY}`
  const paths = [
    ...['/account', '/friends', '/blocks', '/invites', `/invites/by-token/${inviteToken}`, '/users?q=ben'],
    ...['/recipes', '/recipes?q=creme', `/recipes/${soup.id}`, '/collections', picture, `${picture}?size=small`],
    ...[`/feed${week}`, `/plan${week}`, `/list${week}`, `/users/${ben.id}/plan${week}`, '/boards/links'],
  ]

  /** What Ada's and Ben's devices are told by the server at `address`. Every request must succeed. */
  async function repliesFrom(address) {
    // Pinterest answers only if the server can still read Ada's token.
    const replies = { boards: await createClient(address, ada.token).get('/boards') }
    for (const { displayName, token } of [ada, ben]) {
      const device = createClient(address, token)
      for (const path of paths) replies[`${displayName} ${path}`] = await device.get(path)
      const { cursor, serverTime, ...synced } = await device.get('/sync')
      replies[`${displayName} /sync`] = synced
    }
    return replies
  }

  return { ada, ben, repliesFrom }
}

async function importBoard(user, { pinterest, site }) {
  const board = pinterest.addBoard('Weeknights')
  board.pin(site.pageOf('Pie'))
  await connect(user)
  await linkBoard(user, board)
  await eventually(async () => {
    const [{ isSyncing, lastSyncedAt }] = await user.list('/boards/links')
    assert.ok(lastSyncedAt && !isSyncing)
  })
}
