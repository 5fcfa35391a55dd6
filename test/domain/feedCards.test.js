import assert from 'node:assert/strict'
import { test } from 'node:test'

import { describeBatch, describeDeeds } from '../../domain/feed/describeEvents.js'
import { foldEvents } from '../../domain/feed/foldEvents.js'

const event = (id, actor, recipe, fields) => ({
  id,
  actor: { id: actor },
  recipe: { id: recipe },
  batchId: null,
  ...fields,
})

const shapeOf = events => foldEvents(events).map(card => [card.isBatch, ...card.events.map(({ id }) => id)])

test('a batch is one card, even with other events in between', () => {
  const events = [
    event(1, 'ben', 'dal', { batchId: 'x' }),
    event(2, 'cy', 'pie'),
    event(3, 'ben', 'soup', { batchId: 'x' }),
    event(4, 'ben', 'stew', { batchId: 'y' }),
  ]
  assert.deepEqual(shapeOf(events), [
    [true, 1, 3],
    [false, 2],
    [false, 4],
  ])
})

test('a run on one recipe is one card, and anything in between ends the run', () => {
  const events = [event(1, 'ben', 'dal'), event(2, 'ben', 'dal'), event(3, 'ben', 'pie'), event(4, 'ben', 'dal')]
  assert.deepEqual(shapeOf(events), [
    [false, 1, 2],
    [false, 3],
    [false, 4],
  ])
})

test('a single event never joins a batch, and two people never share one', () => {
  const events = [
    event(1, 'ben', 'dal', { batchId: 'x' }),
    event(2, 'ben', 'dal'),
    event(3, 'cy', 'pie', { batchId: 'x' }),
  ]
  assert.deepEqual(shapeOf(events), [
    [false, 1],
    [false, 2],
    [false, 3],
  ])
})

test('each kind of event has its words', () => {
  const said = [
    { kind: 'favourited' },
    { kind: 'collected', collectionName: 'Soups' },
    { kind: 'planned', date: '2027-03-08', meal: 'dinner' },
    { kind: 'planned', date: '2027-03-08', meal: 'lunch' },
    { kind: 'planned', date: '2027-03-14', meal: 'breakfast' },
  ].map(fields => describeDeeds([fields], '2027-03-08'))

  assert.deepEqual(said, [
    'Favourited this',
    'Added this to Soups',
    'Planned this for tonight',
    'Planned this for lunch today',
    'Planned this for Sunday breakfast',
  ])
})

test('all that was done with one recipe is one sentence', () => {
  const planned = date => ({ kind: 'planned', date, meal: 'dinner' })
  const say = (...events) => describeDeeds(events, '2027-03-08')

  assert.equal(
    say(planned('2027-03-12'), { kind: 'collected', collectionName: 'Soups' }, { kind: 'favourited' }),
    'Favourited this, added it to Soups and planned it for Friday dinner',
  )
  assert.equal(say(planned('2027-03-12'), planned('2027-03-08')), 'Planned this for tonight and Friday dinner')
})

test('a batch names its collection when there is one, and counts each recipe once', () => {
  const into = (recipe, collectionName) => event(0, 'ben', recipe, { kind: 'collected', collectionName })
  assert.equal(describeBatch([into('dal', 'Soups'), into('pho', 'Soups')]), 'Added 2 recipes to Soups')
  assert.equal(
    describeBatch([into('dal', 'Soups'), into('pho', 'Soups'), into('dal', 'Quick')]),
    'Added 2 recipes to their collections',
  )
})

test('a planned batch is of dinners until one is moved to another meal', () => {
  const planned = meal => ({ kind: 'planned', meal })
  assert.equal(describeBatch([planned('dinner'), planned('dinner')]), 'Planned 2 dinners this week')
  assert.equal(describeBatch([planned('dinner'), planned('lunch')]), 'Planned 2 meals this week')
})
