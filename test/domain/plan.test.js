import assert from 'node:assert/strict'
import { test } from 'node:test'

import { nextEmptyDinner } from '../../domain/plan/nextEmptyDinner.js'
import { planMyWeek, weekToPlan } from '../../domain/plan/planMyWeek.js'
import { datesOfWeek } from '../../domain/weeks.js'

const WEEK = datesOfWeek('2027-03-08')
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = WEEK

const dinner = (date, recipeId = 'other') => ({ date, meal: 'dinner', recipeId })
const candidate = (id, fields) => ({ id, recommendCount: 0, lastPlannedDate: null, linkOnly: false, ...fields })

function plan(candidates, { entries = [], from = MONDAY } = {}) {
  const { picks, needsMoreRecipes } = planMyWeek({ weekStart: MONDAY, from, entries, candidates })
  return { picks: picks.map(({ recipe, date }) => [date, recipe.id]), needsMoreRecipes }
}

test('the next empty dinner skips planned dinners but not other meals', () => {
  const entries = [dinner(MONDAY), { date: TUESDAY, meal: 'lunch' }, dinner(WEDNESDAY)]
  assert.equal(nextEmptyDinner(entries, MONDAY), TUESDAY)
  assert.equal(nextEmptyDinner(entries, WEDNESDAY), THURSDAY)
})

test('a full week runs on into the next', () => {
  assert.equal(
    nextEmptyDinner(
      WEEK.map(date => dinner(date)),
      FRIDAY,
    ),
    '2027-03-15',
  )
})

test('Plan my week picks the most recommended first, and of equals the one planned longest ago', () => {
  const candidates = [
    candidate('recent', { lastPlannedDate: '2027-03-01' }),
    candidate('loved', { recommendCount: 3, lastPlannedDate: '2027-03-02' }),
    candidate('old', { lastPlannedDate: '2026-01-01' }),
    candidate('untried'),
  ]
  assert.deepEqual(plan(candidates), {
    picks: [
      [MONDAY, 'loved'],
      [TUESDAY, 'untried'],
      [WEDNESDAY, 'old'],
      [THURSDAY, 'recent'],
    ],
    needsMoreRecipes: true,
  })
})

test('Plan my week skips past days, planned dinners, repeats and link-only recipes', () => {
  const candidates = [candidate('a'), candidate('b'), candidate('c', { linkOnly: true }), candidate('d')]
  const { picks } = plan(candidates, { from: THURSDAY, entries: [dinner(FRIDAY, 'a')] })
  assert.deepEqual(picks, [
    [THURSDAY, 'b'],
    [SATURDAY, 'd'],
  ])
})

test('seven candidates are enough', () => {
  const { picks, needsMoreRecipes } = plan([...'abcdefg'].map(id => candidate(id)))
  assert.deepEqual([picks.length, needsMoreRecipes], [7, false])
})

test('seven are too few if a lunch has one of them, since a dinner stays empty', () => {
  const entries = [{ date: MONDAY, meal: 'lunch', recipeId: 'a' }]
  const { picks, needsMoreRecipes } = plan(
    [...'abcdefg'].map(id => candidate(id)),
    { entries },
  )
  assert.deepEqual([picks.length, needsMoreRecipes], [6, true])
})

test('at the weekend, the current week stands for the coming one', () => {
  assert.equal(weekToPlan(MONDAY, FRIDAY), MONDAY)
  assert.equal(weekToPlan(MONDAY, SATURDAY), '2027-03-15')
  assert.equal(weekToPlan(MONDAY, SUNDAY), '2027-03-15')
  assert.equal(weekToPlan('2027-03-22', SUNDAY), '2027-03-22')
})
