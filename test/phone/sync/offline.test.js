import { waitFor } from '@testing-library/react-native'

import { newDevice } from '../support/device'
import { addRecipe, MONDAY, newUser } from '../support/people'

const namesOn = device => device.account.list.week(MONDAY).rows.map(row => row.name)
const serverList = user => user.list(`/list?weekStart=${MONDAY}`)

async function cookWithPancakes() {
  const ada = await newUser('Ada')
  const pancakes = await addRecipe(ada, 'Pancakes', ['200 g flour', '300 ml milk'])
  await ada.post('/plan', { recipeId: pancakes.id, date: MONDAY, meal: 'dinner' })
  return { ada, pancakes, phone: await newDevice(ada) }
}

test('recipes, plan, list and unsent changes are all there after a cold start in airplane mode', async () => {
  const { ada, phone } = await cookWithPancakes()
  phone.connection = 'offline'
  phone.account.list.addItems(MONDAY, [{ name: 'foil' }])
  await phone.sync()

  await phone.restart()
  expect(phone.account.recipes.all.map(recipe => recipe.title)).toEqual(['Pancakes'])
  expect(phone.account.plan.entriesOfWeek(MONDAY)).toHaveLength(1)
  expect(namesOn(phone)).toEqual(['milk', 'flour', 'foil'])
  expect((await phone.sync()).message).toBe("You're offline")

  phone.connection = 'losing replies'
  await phone.sync()
  phone.connection = 'online'
  await phone.sync()
  expect((await serverList(ada)).map(row => [row.name, row.manualItemIds.length])).toContainEqual(['foil', 1])
  expect(phone.account.sync.unsentCount).toBe(0)
})

test('milk that was cleared offline is still gone after reconnecting', async () => {
  const { ada, phone } = await cookWithPancakes()
  phone.connection = 'offline'
  phone.account.list.toggle(phone.account.list.week(MONDAY).rows[0])
  phone.account.list.clearChecked(MONDAY)
  await phone.sync()

  phone.connection = 'online'
  await phone.sync()

  expect(namesOn(phone)).toEqual(['flour'])
  expect((await serverList(ada)).map(row => row.name)).toEqual(['flour'])
})

test('a change that the server refuses is rolled back with a message, and the rest go through', async () => {
  const { ada, pancakes, phone } = await cookWithPancakes()
  phone.connection = 'offline'
  phone.account.plan.add(pancakes)
  phone.account.list.addItems(MONDAY, [{ name: 'foil' }])
  await phone.sync()
  await ada.delete(`/recipes/${pancakes.id}`)

  phone.connection = 'online'
  await phone.sync()

  expect(phone.stores.toasts.current.message).toMatch(/^Couldn't add that to your plan\. /)
  expect(phone.account.plan.entries).toEqual([])
  expect((await serverList(ada)).map(row => row.name)).toEqual(['foil'])
})

test('of several refused changes, the message names the first and counts the rest', async () => {
  const { ada, pancakes, phone } = await cookWithPancakes()
  phone.connection = 'offline'
  phone.account.plan.add(pancakes)
  phone.account.list.toggle(phone.account.list.week(MONDAY).rows[0])
  await phone.sync()
  await ada.delete(`/recipes/${pancakes.id}`)

  phone.connection = 'online'
  await phone.sync()

  expect(phone.stores.toasts.current.message).toMatch(
    /^Couldn't add that to your plan\. .*\(1 more change failed too\)$/,
  )
})

test('a 401 returns to sign-in and keeps the queue for that account only', async () => {
  const { ada, phone } = await cookWithPancakes()
  const ben = await newUser('Ben')
  await phone.account.client.post('/auth/logout')
  phone.account.list.addItems(MONDAY, [{ name: 'foil' }])
  await waitFor(() => expect(phone.account).toBeNull())

  await phone.signIn(ben)
  expect(namesOn(phone)).toEqual([])
  await phone.stores.session.signOut()

  await phone.signIn(ada)
  expect((await serverList(ada)).map(row => row.name)).toContain('foil')
  expect(await serverList(ben)).toEqual([])
})

test('undoing the tick of what was left to buy brings back how much that was', async () => {
  const { list } = (await cookWithPancakes()).phone.account
  const milk = () => list.week(MONDAY).rows[0]
  list.toggle(milk())
  list.addItems(MONDAY, [{ name: 'milk', quantity: 200, unit: 'ml' }])

  const { undo } = list.toggle(milk())
  expect(milk()).toMatchObject({ checked: true, moreToBuy: null })
  undo()

  expect(milk()).toMatchObject({ checked: true, quantity: 500, moreToBuy: 200 })
})

test("signing out wipes the device's copy", async () => {
  const { phone } = await cookWithPancakes()
  phone.connection = 'offline'
  phone.account.list.addItems(MONDAY, [{ name: 'foil' }])
  phone.account.preferences.toggleHidingChecked()

  await phone.stores.session.signOut()
  await phone.restart()

  expect(phone.account).toBeNull()
  expect(await phone.storage.read('')).toEqual([])
})

test('a refresh keeps the recipes that did not change as they are', async () => {
  const { ada, pancakes, phone } = await cookWithPancakes()
  const before = phone.account.recipes.byId.get(pancakes.id)
  await addRecipe(ada, 'Soup', ['1 leek'])

  await phone.sync()

  expect(phone.account.recipes.all.map(recipe => recipe.title)).toEqual(['Soup', 'Pancakes'])
  expect(phone.account.recipes.byId.get(pancakes.id)).toBe(before)
})

test('a page that the device could not store is fetched again after a restart', async () => {
  const { ada, phone } = await cookWithPancakes()
  await addRecipe(ada, 'Soup', ['1 leek'])
  jest.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('The disk is full'))
  await phone.sync()
  await addRecipe(ada, 'Stew', ['1 onion'])
  await phone.sync()

  await phone.restart()
  await phone.sync()

  expect(phone.account.recipes.all.map(recipe => recipe.title)).toEqual(['Stew', 'Soup', 'Pancakes'])
})
