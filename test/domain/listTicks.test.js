import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addManualItem, addRecipe, removeManualItem, removeRecipe, undoClear } from '../../domain/list/changes.js'
import { leftoversOf } from '../../domain/list/leftovers.js'
import { EMPTY_LIST } from '../../domain/list/listState.js'
import { atMinute, shoppingWeek } from '../support/shoppingWeek.js'

test('a ticked row that grows says how much more, and is not cleared until that is ticked too', () => {
  const week = shoppingWeek()
  week.plan(['200 g flour'])
  week.tick('flour')
  week.plan(['100 g flour'])
  week.clear()
  assert.deepEqual(week.lines(), ['✓ 300 g flour (100 g more)'])

  week.tick('flour')
  assert.deepEqual(week.lines(), ['✓ 300 g flour'])
  week.clear()
  assert.deepEqual(week.lines(), [])
})

test('a cleared row stays gone until more is needed, and then asks only for the rest', () => {
  const week = shoppingWeek()
  const entry = week.plan(['200 g flour'])
  week.type('50 g flour')
  week.tick('flour')
  week.clear()
  week.unplan(entry)
  week.plan(['200 g flour'])
  assert.deepEqual(week.lines(), [])

  week.plan(['100 g flour'])
  assert.deepEqual(week.lines(), ['300 g flour (100 g more)'])
})

test('an item that is bought, cleared and added again starts afresh, time after time', () => {
  const week = shoppingWeek()
  for (const line of ['1 l milk', '2 l milk', '1 l milk', 'milk', 'milk']) {
    week.type(line)
    assert.deepEqual(week.lines(), [line])
    week.tick('milk')
    week.clear()
    assert.deepEqual(week.lines(), [])
  }
})

test('typing a ticked item again puts it back to buy', () => {
  const week = shoppingWeek()
  week.type('foil')
  week.tick('foil')
  week.type('Foil')
  assert.deepEqual(week.lines(), ['foil'])
})

test('an item that is ticked, removed and typed again is not ticked', () => {
  const week = shoppingWeek()
  week.type('1 l milk')
  week.tick('milk')
  week.list = removeManualItem(week.list, week.list.manualItems[0])
  week.type('1 l milk')
  assert.deepEqual(week.lines(), ['1 l milk'])
})

test('what was bought for one meal serves the meal that replaces it', () => {
  const week = shoppingWeek()
  const entry = week.plan(['200 g flour'])
  week.tick('flour')
  week.unplan(entry)
  week.plan(['150 g flour'])
  assert.deepEqual(week.lines(), ['✓ 150 g flour'])
})

test('a cleared row with no amount comes back for a new recipe', () => {
  const week = shoppingWeek()
  week.plan(['tortillas, to serve'])
  week.tick('tortillas')
  week.clear()
  week.plan(['tortillas'])
  assert.deepEqual(week.lines(), ['tortillas'])
})

test('a recipe that is taken off the list and added again brings its cleared rows back', () => {
  const week = shoppingWeek()
  week.addDirectly(['200 g flour'])
  const [addition] = week.list.additions
  week.tick('flour')
  week.clear()
  week.list = addRecipe(week.list, addition, [])
  assert.deepEqual(week.lines(), [])

  week.list = addRecipe(removeRecipe(week.list, addition), addition, [])
  assert.deepEqual(week.lines(), ['200 g flour'])
})

test('a later tick from a device that missed the clearing leaves the row gone', () => {
  const week = shoppingWeek()
  week.plan(['200 g flour'])
  week.type('1 l milk')
  for (const name of ['flour', 'milk']) week.tick(name)
  week.clear()
  for (const name of ['flour', 'milk']) week.tick(name)
  assert.deepEqual(week.lines(), [])

  week.type('1 l milk')
  assert.deepEqual(week.lines(), ['1 l milk'])
})

test('the latest tap wins, not the latest to arrive', () => {
  const week = shoppingWeek()
  week.plan(['2 eggs'])
  week.tick('eggs', 20)
  week.untick('eggs', 10)
  assert.deepEqual(week.lines(), ['✓ 2 eggs'])
})

test('a clearing that arrives late leaves what was ticked after it', () => {
  const week = shoppingWeek()
  week.plan(['2 eggs', '200 g flour'])
  week.tick('eggs', 10)
  week.tick('flour', 30)
  week.clear(20)
  assert.deepEqual(week.lines(), ['✓ 200 g flour'])
})

test('an untick from a device that missed the clearing brings the item back', () => {
  const week = shoppingWeek()
  week.type('foil')
  week.tick('foil', 10)
  week.clear(30)
  week.untick('foil', 20)
  assert.deepEqual(week.lines(), ['foil'])
})

test('Undo brings back only what that clearing took', () => {
  const week = shoppingWeek()
  week.type('foil')
  week.tick('foil')
  week.clear()
  week.plan(['200 g flour'])
  week.type('100 g flour')
  week.tick('flour')

  const changedAt = week.clear()
  week.list = undoClear(week.list, { changedAt })
  assert.deepEqual(week.lines(), ['✓ 300 g flour'])
})

test("last week's leftovers are its unticked manual and directly added items, offered once", () => {
  const lastWeek = shoppingWeek()
  lastWeek.plan(['200 g flour', '1 onion'])
  lastWeek.addDirectly(['100 g flour', '2 leeks'])
  lastWeek.type('foil')
  lastWeek.tick('leeks')

  const leftovers = leftoversOf(lastWeek, { manualItems: [], recipeIds: [] })
  assert.deepEqual(leftovers.map(({ name, quantity }) => [name, quantity]).sort(), [
    ['flour', 100],
    ['foil', null],
  ])

  const list = leftovers.reduce(
    (next, item, id) => addManualItem(next, { ...item, id, changedAt: atMinute(0) }),
    EMPTY_LIST,
  )
  assert.deepEqual(leftoversOf(lastWeek, { ...list, recipeIds: [] }), [])
})

test('a recipe that was listed last week and is planned for this one is not brought over as well', () => {
  const lastWeek = shoppingWeek()
  lastWeek.addDirectly(['200 g flour', '2 eggs'])
  lastWeek.type('50 g flour')

  const leftovers = leftoversOf(lastWeek, { manualItems: [], recipeIds: ['recipe 1'] })
  assert.deepEqual(
    leftovers.map(({ name, quantity }) => [name, quantity]),
    [['flour', 50]],
  )
})
