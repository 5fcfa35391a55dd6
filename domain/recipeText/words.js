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

export const GROUP_OPENING = startsWith(`
  for the, für den, für die, für das, voor de, voor het, pour le, pour la, pour les, para el, para la, para o, para a,
  per il, per la, to serve, to finish, to garnish`)

export const YIELD_OPENING = startsWith(`
  serves, servings, serving, feeds, makes, yield, yields, portions, for, für, ergibt, portionen, voor, porties, pour,
  para, raciones, porciones, rende, rendimento, per, dosi, porzioni`)

export const TOTAL_TIME = startsWith(`
  total, total time, time, ready in, takes, gesamtzeit, dauer, totale tijd, temps total, tiempo total, tempo total,
  tempo totale`)

export const PART_TIME = startsWith(`
  prep, prep time, preparation, preparation time, cook, cook time, cooking, cooking time, baking time, bake time,
  resting time, arbeitszeit, zubereitungszeit, kochzeit, backzeit, bereidingstijd, kooktijd, oventijd, cuisson,
  temps de préparation, temps de cuisson, tiempo de preparación, tiempo de cocción, tempo de preparo,
  tempo di preparazione, cottura, tempo di cottura`)

// Foods that stand in a list with no amount, where they could be taken for a title or a heading.
export const STAPLE = new RegExp(
  `^(?:[a-z-]+ ){0,3}${anyOf(`
    salt, pepper, oil, water, flour, sugar, milk, spray, to taste, salz, pfeffer, öl, zout, peper, sel, poivre, sal,
    pimienta, sale, pepe`)}$|^butter$`,
)
