import assert from 'node:assert/strict'
import { test } from 'node:test'

import { firstPlannableDate } from '../../domain/plan/nextEmptyDinner.js'
import { addDays, datesOfWeek, formatDate, localDateOf, weekStartOf } from '../../domain/weeks.js'

function inZone(t, zone) {
  const before = process.env.TZ
  process.env.TZ = zone
  t.after(() => (before === undefined ? delete process.env.TZ : (process.env.TZ = before)))
}

test('a date picked in Denver is not a day early', t => {
  inZone(t, 'America/Denver')
  assert.equal(addDays('2027-03-10', 0), '2027-03-10')
  assert.equal(formatDate('2027-03-10', 'dddd D'), 'Wednesday 10')
})

test('the weeks around the start of summer time in London have seven days, Monday first', t => {
  inZone(t, 'Europe/London')
  assert.equal(weekStartOf('2027-03-29'), '2027-03-29')
  assert.equal(weekStartOf('2027-03-28'), '2027-03-22')
  assert.deepEqual(datesOfWeek('2027-03-29'), [
    ...['2027-03-29', '2027-03-30', '2027-03-31'],
    ...['2027-04-01', '2027-04-02', '2027-04-03', '2027-04-04'],
  ])
})

test('today in Sydney on Tuesday at 07:00 is Tuesday, though UTC is still on Monday', t => {
  inZone(t, 'Australia/Sydney')
  assert.equal(localDateOf(new Date('2027-03-08T20:00:00Z')), '2027-03-09')
})

test('a week that spans the new year starts on its Monday', () => {
  assert.equal(weekStartOf('2027-01-01'), '2026-12-28')
})

test("from 20:00 by the device's clock, the first dinner to plan is tomorrow's", t => {
  inZone(t, 'America/Denver')
  assert.equal(firstPlannableDate(new Date('2027-03-10T19:59:00-07:00')), '2027-03-10')
  assert.equal(firstPlannableDate(new Date('2027-03-10T20:00:00-07:00')), '2027-03-11')
})
