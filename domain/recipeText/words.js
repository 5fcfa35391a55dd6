import { COOKING_TIME_LABELS, PREPARATION_TIME_LABELS, TOTAL_TIME_LABELS } from '../recipeWords/timeLabels.js'
import { anyOf } from '../recipeWords/wordList.js'

const startsWith = list => new RegExp(`^${anyOf(list)}(?![a-z'-])`)

// These are tried on folded text.

export const STEP_OPENING = startsWith(`
  add, arrange, bake, beat, blend, blitz, boil, bring, brush, chill, chop, combine, cook, cover, cut, dice, divide,
  drain, fold, fry, grate, grease, heat, knead, leave, let, line, mash, meanwhile, melt, mix, peel, place, pour,
  preheat, put, remove, rinse, sauté, season, serve, sift, simmer, soak, soften, stir, then, toss, transfer, wash,
  whisk, in a, once, when, den, die, das, alles, verwarm, snijd, meng, voeg, kook, préchauffer, préchauffez, mélanger,
  mélangez, ajouter, ajoutez, faire, faites, couper, coupez, precalentar, precalienta, mezclar, mezcla, añadir, añade,
  cortar, misture, adicione, coloque, mescolare, mescolate, aggiungere, aggiungete, tagliate`)

export const YIELD_OPENING = startsWith(`
  serves, servings, serving, feeds, makes, yield, yields, portions, for, für, ergibt, portionen, voor, porties, pour,
  para, raciones, porciones, rende, rendimento, per, dosi, porzioni`)

export const TOTAL_TIME = startsWith(TOTAL_TIME_LABELS)

export const PART_TIME = startsWith(`${PREPARATION_TIME_LABELS}, ${COOKING_TIME_LABELS}, resting time`)

// Foods that stand in a list with no amount, where they could be taken for a title or a heading.
export const STAPLE = new RegExp(
  `^(?:[a-z-]+ ){0,3}${anyOf(`
    salt, pepper, oil, water, flour, sugar, milk, spray, to taste, salz, pfeffer, öl, zout, peper, sel, poivre, sal,
    pimienta, sale, pepe`)}$|^butter$`,
)
