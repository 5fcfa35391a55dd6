import { formatMinutes } from '../../app/components/recipe/factsOf'

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
  [1470, '1 day 30 min'],
  [10_080, '7 days'],
])('%i minutes read as %s', (minutes, words) => {
  expect(formatMinutes(minutes)).toBe(words)
})
