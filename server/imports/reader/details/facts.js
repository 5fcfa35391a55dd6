import { readMinutes } from '../../../../domain/recipeWords/duration.js'
import { readYield, statesYield } from '../../../../domain/recipeWords/yield.js'
import { foldText } from '../../../../domain/text.js'
import { metaContent } from '../page/elements.js'
import { textOfMarkup } from '../page/markupText.js'
import { COOKING_TIME, PREPARATION_TIME, TOTAL_TIME } from '../words/pageWords.js'

const LINES_ABOVE = 30
const LINES_BELOW = 12
const LONGEST_FACT = 60

/** The short texts around the ingredients, nearest first. A label is joined to a number on the next line. */
export function factsAround(page, list) {
  if (!list) return []
  const above = page.lines.slice(Math.max(0, list.first - LINES_ABOVE), list.first).reverse()
  const below = page.lines.slice(list.last + 1, list.last + 1 + LINES_BELOW)
  return [...above, ...below]
    .filter(line => !line.isLink)
    .flatMap(line => withValue(line.text, page.lines[line.index + 1]?.text ?? '').split(/ [|•·] /))
    .filter(text => text.length <= LONGEST_FACT)
}

function withValue(text, next) {
  return !/\d/.test(text) && /^\d/.test(next) && next.length <= 20 ? `${text} ${next}` : text
}

export function findYield(stated, facts) {
  const fromData = readYield(stated.yields)
  if (fromData.baseServings || fromData.yieldText) return fromData
  return readYield(facts.find(statesYield)?.replace(/^.*\b(?=serves|makes|yield)/i, ''))
}

export function findMinutes(stated, facts) {
  const fromData = totalOf([stated.totalTime, stated.preparationTime, stated.cookingTime].map(readMinutes))
  return fromData ?? totalOf([TOTAL_TIME, PREPARATION_TIME, COOKING_TIME].map(label => minutesAfter(label, facts)))
}

function totalOf([total, preparation, cooking]) {
  return total ?? ((preparation ?? 0) + (cooking ?? 0) || null)
}

function minutesAfter(label, facts) {
  const values = facts.map(
    fact =>
      foldText(fact)
        .split(label)[1]
        ?.match(/^[ :]*(\d.*?\p{L}.*?)(?:[,;]|\p{L}+ time|\p{L}+:|$)/u)?.[1],
  )
  return values.map(readMinutes).find(Boolean) ?? null
}

export function findAuthor(page, stated) {
  const names = [stated.author, textOfMarkup(metaContent(page, 'author') ?? '')]
  return names.find(name => name && !/^https?:|@/.test(name))?.replace(/^by:? /i, '') ?? null
}
