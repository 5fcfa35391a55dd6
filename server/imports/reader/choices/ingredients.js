import { tokenize } from '../../../../domain/ingredients/tokens.js'
import { opensGroup } from '../../../../domain/recipeWords/headings.js'
import { isServings } from '../../../../domain/recipeWords/yield.js'
import { itemsOf, withoutSecondCopy, wordsOfList } from '../lists.js'
import { shareAmong, shareOf, wordsOf } from '../page/text.js'
import { hasAmount, hasLetter, hasMeasure, hasNumber, startsWithAmount, startsWithMeasure } from '../shown/lineKinds.js'
import { borrowHeadings, markHeadings } from './headings.js'

// UTF-8 that the site's own software once took for Latin-1.
const GARBLED = /[ÂÃ][\s\u0080-\u00bf]|â€/

/** The data's ingredients, unless they have a fault that the list on the page does not. */
export function chooseIngredients(stated, shown) {
  const entries = markHeadings(withBracketsRejoined(withoutSecondCopy(stated)), shown?.entries, namesGroup)
  return (shown ? betterOf(entries, shown) : entries).filter(({ text }) => !isServings(text))
}

function betterOf(entries, shown) {
  const comparison = compare(entries, shown)
  return FAULTS.some(hasFault => hasFault(comparison)) ? shown.entries : borrowHeadings(entries, shown.entries)
}

// "For the sauce", or "FILLING" in a list that is not all in capitals.
function namesGroup(text, next = '') {
  const isInCapitals = line => /\p{Lu}{3}/u.test(line) && line === line.toUpperCase()
  return opensGroup(text) || (isInCapitals(text) && !isInCapitals(next) && hasAmount(next))
}

const FAULTS = [isStub, lacksAmounts, isRunTogether, isCutShort, lacksDetails, hasStrayLines, isGarbled]

// `onPage` is the share of the data's words that the page's list has too; `inData` is the reverse.
function compare(entries, shown) {
  const [dataWords, pageWords] = [entries, shown.entries].map(list => wordsOfList(list).filter(hasLetter))
  return {
    data: itemsOf(entries),
    page: itemsOf(shown.entries),
    onPage: shareAmong(dataWords, new Set(pageWords)),
    inData: shareAmong(pageWords, new Set(dataWords)),
    isPluginCard: shown.isPluginCard,
    hasSubRecipe: shown.hasSubRecipe,
  }
}

function isStub({ data, page }) {
  return data.length === 0 || (data.length === 1 && page.filter(hasNumber).length > 1)
}

function lacksAmounts({ data, page, onPage }) {
  const gain = test => shareOf(page, test) - shareOf(data, test)
  return (
    onPage >= 0.7 &&
    page.length >= data.length * 0.7 &&
    Math.max(gain(hasNumber), gain(startsWithMeasure), gain(startsWithAmount)) >= 0.4
  )
}

function isRunTogether({ data, page, onPage, inData }) {
  return (
    onPage >= 0.9 &&
    inData >= 0.9 &&
    new Set(page).size >= data.length * 1.3 &&
    page.join().length < data.join().length * 1.2
  )
}

function isCutShort({ data, page, onPage, inData, hasSubRecipe }) {
  const measured = lines => new Set(lines.filter(hasMeasure)).size
  const isClean = hasSubRecipe || shareOf(page, hasAmount) >= 0.6
  return isClean && onPage >= 0.9 && inData < 0.85 && page.length > data.length && measured(page) >= measured(data) + 2
}

// Notes and second measures. A plugin writes card and data from one record, and punctuates the data better.
function lacksDetails({ data, page, onPage, isPluginCard }) {
  if (isPluginCard || onPage < 0.8 || page.length !== data.length) return false
  const saysMore = (line, place) => startsWithAmount(line) && wordsOf(line).length >= wordsOf(data[place]).length + 2
  return shareOf(page, saysMore) >= 0.4 && shareOf(page, (line, place) => hasAmountOf(line, data[place])) >= 0.7
}

// A page may show its amounts for other servings than those that the data states.
function hasAmountOf(line, dataLine) {
  const amount = tokenize(dataLine).find(token => token.value)?.value
  return !amount || tokenize(line).some(token => Math.abs(token.value - amount) < 0.01)
}

function hasStrayLines({ data, page, onPage, inData }) {
  const numbered = lines => new Set(lines.filter(hasNumber)).size
  return (
    onPage >= 0.98 &&
    inData >= 0.98 &&
    page.length < data.length &&
    numbered(page) >= numbered(data) &&
    new Set(data).size < data.length
  )
}

function isGarbled({ data, page, onPage }) {
  return onPage >= 0.6 && GARBLED.test(data.join()) && !GARBLED.test(page.join())
}

// Some sites cut their list at every comma, even within brackets.
function withBracketsRejoined(entries) {
  const joined = []
  for (const entry of entries) {
    const continuesLast = /^[^(]*\)/.test(entry.text) && /\([^)]*$/.test(joined.at(-1)?.text ?? '')
    joined.push(continuesLast ? { text: `${joined.pop().text}, ${entry.text}` } : entry)
  }
  return joined
}
