import { readMinutes } from '../../../../domain/recipeWords/duration.js'
import {
  COOKING_TIME_LABELS,
  PREPARATION_TIME_LABELS,
  TOTAL_TIME_LABELS,
} from '../../../../domain/recipeWords/timeLabels.js'
import { wholeWords } from '../../../../domain/recipeWords/wordList.js'
import { isServings, readYield, statesYield } from '../../../../domain/recipeWords/yield.js'
import { foldText } from '../../../../domain/text.js'
import { metaContent } from '../page/elements.js'
import { textOfMarkup } from '../page/markupText.js'
import { isNutrient } from '../shown/lineKinds.js'

const LINES_AROUND = 40
const LONGEST_FACT = 60
const LONGEST_VALUE = 20
// "Ingredients for 4 people", "Easy. Serves 4"
const BEFORE_YIELD = /^.*\b(?=serves|makes|yield)|^(?:ingr|zutaten)\D*/i
const TIME_LABEL = new RegExp(
  `(${wholeWords(PREPARATION_TIME_LABELS)})|(${wholeWords(COOKING_TIME_LABELS)})|${wholeWords(TOTAL_TIME_LABELS)}`,
  'g',
)

export function findYield(page, stated, shownIngredients) {
  const fromData = readYield(stated.yields)
  if (fromData.baseServings || fromData.yieldText) return fromData
  const fact = factsAround(page, shownIngredients).find(text => statesYield(text) && !isNutrient(text))
  return readYield(fact?.replace(BEFORE_YIELD, ''))
}

export function findMinutes(page, stated, shownIngredients) {
  const [total, preparation, cooking] = [stated.totalTime, stated.preparationTime, stated.cookingTime].map(readMinutes)
  return totalOf({ total, preparation, cooking }) ?? totalOf(timesAmong(factsAround(page, shownIngredients)))
}

export function findAuthor(page, stated) {
  const names = [stated.author, textOfMarkup(metaContent(page, 'author'))]
  return names.find(name => name && !/^https?:|@/.test(name))?.replace(/^by:? /i, '') ?? null
}

// The short texts around the ingredients, those above first. A label and its number often stand on two lines.
function factsAround(page, list) {
  if (!list) return []
  const listStart = list.first + Number(isServings(page.lines[list.first].text))
  const above = page.lines.slice(Math.max(0, list.first - LINES_AROUND), listStart).reverse()
  const below = page.lines.slice(list.last + 1, list.last + 1 + LINES_AROUND)
  return [...above, ...below]
    .filter(line => !line.isLink)
    .flatMap(line => withPartner(line.text, page.lines[line.index + 1]?.text ?? '').split(/ [|•·] /))
    .filter(text => text.length <= LONGEST_FACT)
}

function withPartner(text, next) {
  const isPair = /^\d+$/.test(text) ? /^\p{L}+$/u.test(next) : !/\d/.test(text) && /^\d/.test(next)
  return isPair && next.length <= LONGEST_VALUE ? `${text} ${next}` : text
}

function timesAmong(facts) {
  const times = {}
  for (const fact of facts.map(foldText)) {
    const labels = [...fact.matchAll(TIME_LABEL)]
    for (const [place, { 0: label, 1: preparation, 2: cooking, index }] of labels.entries()) {
      const value = fact.slice(index + label.length, labels[place + 1]?.index)
      const kind = preparation ? 'preparation' : cooking ? 'cooking' : 'total'
      if (/^[ :]*\d.*\p{L}/u.test(value)) times[kind] ??= readMinutes(value)
    }
  }
  return times
}

function totalOf({ total, preparation, cooking }) {
  return total ?? ((preparation ?? 0) + (cooking ?? 0) || null)
}
