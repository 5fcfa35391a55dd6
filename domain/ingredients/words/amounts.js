import { Phrases } from '../Phrases.js'

const NUMBERS_IN_WORDS = [
  [1 / 4, 'quarter of a, a quarter, a quarter of a, one quarter, one-quarter'],
  [1 / 3, 'a third of a, one third, one-third'],
  [
    1 / 2,
    `half, half a, half an, half of a, half of an, a half, one half, one-half, halbe, halber, halbes, eine halbe,
     ein halber, halve, een halve, demi, un demi, une demi, media, medio, meia, meio, mezzo, mezza`,
  ],
  [3 / 2, 'anderhalve, anderthalb'],
  [1, 'one, a, an, ein, eine, einen, een, un, une, una, uno, um, uma'],
  [2, 'two, a couple, a couple of, zwei, twee, deux, dos, dois, duas, due'],
  [3, 'three, drei, drie, trois, tres, tre'],
  [4, 'four, vier, quatre, cuatro, quatro, quattro'],
  [5, 'five'],
  [6, 'six'],
  [7, 'seven'],
  [8, 'eight'],
  [9, 'nine'],
  [10, 'ten'],
  [11, 'eleven'],
  [12, 'twelve'],
  // These only look like numbers.
  [
    null,
    `a few, a little, a bit, a lot, a touch, a good amount, a generous amount, a generous quantity, a small amount,
     a mix, a mixture, a selection, half and half, half & half, five spice, seven spice, four cheese, three cheese,
     quatre épices, ein paar, ein wenig, ein bisschen, een paar, een beetje, un peu, un poco, un po, um pouco,
     demi sel, un filet, un filo, um fio`,
  ],
]

export const NUMBER_WORDS = Phrases.withMeanings(NUMBERS_IN_WORDS)

// What a whole number may be followed by: "3 and a half cups".
export const ADDED_FRACTIONS = Phrases.withMeanings([
  [1 / 4, 'and a quarter, and one-quarter'],
  [1 / 3, 'and a third, and one-third'],
  [1 / 2, 'and a half, and half, and one-half, et demi, et demie, y media, y medio, e meia, e meio, e mezzo, e mezza'],
  [3 / 4, 'and three quarters, and three-quarters'],
])

// A figure before one of these is part of a name: "2% milk", "5-spice powder".
export const AFTER_FIGURES_IN_NAMES = Phrases.of(`
  %, spice, -spice, épices, -épices, up, -up, -grain, -cheese, -ingredient, minute, -minute`)

export const RANGE_WORDS = Phrases.of('-, ~, to, or, - to, - or, bis, oder, tot, à, ou, o')

export const OF = Phrases.of("of, of a, of an, a, an, de, d', di")

export const ROUGHLY = Phrases.of(`
  another, a further, about, around, approx, approximately, roughly, up to, at least, nearly, just under, just over, ~, ca, circa, etwa,
  ongeveer, environ, env, aprox, unos, unas, cerca de`)

export const VAGUE_AMOUNTS = Phrases.of(`
  a few, few, a little, a bit, a touch, a good amount, a generous amount, a generous quantity, a small amount, some,
  several, plenty, lots, etwas, einige, ein paar, ein wenig, ein bisschen, evtl, n. B., een paar, een beetje, wat, un peu,
  quelques, qq, selon le goût, un filet, un poco, un po', un filo, um pouco, um fio, qualche, q.b., qb`)

export const SIZES = Phrases.of(`
  small, medium, large, big, jumbo, sm, md, med, lg, lge, smallish, largish, extra large, extra-large, x-large, xl,
  extra small, very large, very small, medium-large, small-medium, size, sized, small-size, small-sized, medium-size,
  medium-sized, large-size, large-sized, good-size, good-sized, small to medium, medium to large, small-to-medium,
  medium-to-large, average sized, average-sized, thumb size, thumb sized, thumb-size, thumb-sized, klein, kleine, kleiner, kleines, groß, große, großer, großes, mittelgroß, mittelgroße, m.-große,
  grote, middelgrote, flinke, gros, grosse, grosses, petit, grande, grandes, pequeño, pequeña, pequeños, pequeñas, mediano, mediana, medianos, medianas, médios, médias, piccolo, piccola`)

// What may stand between a number and its unit, besides a size: "2 heaped tbsp".
export const UNIT_ADJECTIVES = Phrases.of(`
  heaped, heaping, level, rounded, scant, generous, good, full, thin, thick, fat, packed, slightly, very, whole, long,
  gehäufter, gehäufte, geh, gestrichener, gestrichene, gestr, volle, ruime, afgestreken, bonne, belle,
  belles`)

// Between an amount and another that adds to it or stands in for it.
export const AMOUNT_LINKS = Phrases.of('/, |, +, plus, or, and, minus, less, oder, ou, o')

export const MORE_OR_LESS = Phrases.of('or more, or less, or so, or two, each, total')

// What is taken from a food named after the amount: "Juice of 1 lemon".
export const PARTS_OF_FOOD = Phrases.of(`
  juice, zest, rind, peel, seeds, leaves, needles, kernels, pulp, flesh, end, ends, the, of, from, and, &, optional, saft,
  schale, abrieb, von, und, sap, rasp, van, en, le, jus, zeste, et, de, d', el, la, zumo, jugo, ralladura, y, suco,
  sumo, raspas, e, il, succo, scorza, di`)

// A number after one of these is a grade, not an amount: "Weizenmehl Type 405".
export const GRADE_WORDS = Phrases.of(`
  type, typ, tipo, no, nr, n, number, size, größe, gr, grade, #, °, step, page, note`)

// What brings in a further amount, rather than describing the first.
const FURTHER = 'or, plus, +, and, use, substitute, oder, alternativ, ou, o, und, et'
export const OTHER_FOOD_LINKS = Phrases.of(FURTHER)

// In the rest of a line, a bare count scales only after one of these: "or 2 small", "(about 3 lemons)".
export const BEFORE_COUNTS = Phrases.of(`${FURTHER}, from, (`)

// A number before one of these is no amount of food.
export const AFTER_NON_AMOUNTS = Phrases.of(`
  %, °, º, percent, degrees, degree, f, minutes, minute, mins, min, minuten, hours, hour, hrs, days, day, weeks,
  seconds, sec, secs, hr, months, years, times, in, by, x, -, /, less, per, ply, proof`)

// An amount next to one of these is the size of each piece: "6 oz each", "cut into 50 g portions".
export const BEFORE_SIZES = Phrases.of('each, x, into, in, à, a, je, per, elk, de, da')
export const AFTER_SIZES = Phrases.of('each, apiece, per, a piece, chacun, chacune, cada, elk, pro, l’una, l’uno')
