import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { readMinutes } from '../../domain/recipeWords/duration.js'
import { headingKind } from '../../domain/recipeWords/headings.js'
import { readYield, statesYield } from '../../domain/recipeWords/yield.js'

function table(name, read, cases) {
  describe(name, () => {
    for (const [input, expected] of cases) it(JSON.stringify(input), () => assert.deepEqual(read(input), expected))
  })
}

table('headingKind', headingKind, [
  ['INGREDIENTS:', 'ingredients'],
  ['🛒 What you’ll need', 'ingredients'],
  ['Ingredients (serves 4)', 'ingredients'],
  ['Zutaten für 4 Personen', 'ingredients'],
  ['Ingredienten', 'ingredients'],
  ['材料（2人分）', 'ingredients'],
  ['## Method', 'steps'],
  ['Modo de preparo', 'steps'],
  ['How to make dal', 'steps'],
  ['Recipe notes', 'notes'],
  ['Preparation time: 10 min', null],
  ['Mix the ingredients', null],
  ['Process for 2 minutes', null],
  ['', null],
])

table('readYield', value => Object.values(readYield(value)), [
  ['Serves 6', [6, null]],
  [6, [6, null]],
  ['4 Portionen', [4, null]],
  ['Serves four', [4, null]],
  [
    ['6', '6 bowls'],
    [6, '6 bowls'],
  ],
  ['4-6', [4, '4-6']],
  ['Makes 1 loaf', [1, '1 loaf']],
  ['1 pie, serves 8', [8, '1 pie, serves 8']],
  ['2 dozen rolls', [24, '2 dozen rolls']],
  ['120 cookies', [null, '120 cookies']],
  ['500 ml', [null, '500 ml']],
  ['0', [null, null]],
  ['plenty', [null, null]],
  [undefined, [null, null]],
])

table('statesYield', statesYield, [
  ['Serves 4', true],
  ['Makes 12', true],
  ['4 personnes', true],
  ['4 eggs', false],
  ['Per serving: 95', false],
])

table('readMinutes', readMinutes, [
  ['PT1H30M', 90],
  ['P0Y0M1DT0H0M0.000S', 1440],
  ['PT5400S', 90],
  ['1 hr 30 mins', 90],
  ['1h30', 90],
  ['1:30', 90],
  ['1½ Stunden', 90],
  ['1,5 uur', 90],
  ['20-25 minutes', 25],
  [45, 45],
  ['PT0M', null],
  ['overnight', null],
  [null, null],
])
