import { formatAmount, formatQuantity, isSeveral } from './amounts.js'
import { nameAndNote } from './ingredient.js'
import { formForCount, nameForCount } from './names.js'
import { otherAmounts } from './otherAmounts.js'
import { splitLine } from './splitLine.js'
import { REMARK_STARTS } from './words/preparation.js'

export function scaleQuantity(quantity, servings, baseServings) {
  return quantity === null ? null : (quantity * servings) / baseServings
}

/**
 * The line for `factor` times the recipe, as runs of `{text, isAmount}`. Only numbers and plurals are rewritten, in
 * place, so every other word stays where its author put it.
 */
export function scaleLine(ingredient, factor, locale) {
  const line = ingredient.rawText
  if (!ingredient.quantity) return [{ text: line, isAmount: false }]
  const parts = splitLine(line)
  if (!statesAmountOf(ingredient, parts)) return runsFromFields(ingredient, factor, locale)

  const { tokens, amount } = parts
  const cells = cellsOf(line, tokens)
  const others = otherAmounts(parts)
  markAmount(cells, amount)
  if (factor === 1) {
    for (const measure of [amount, ...others]) tidyFigures(cells, measure, locale)
  } else {
    for (const measure of [amount, ...others]) scaleMeasure(cells, measure, factor, locale)
    keepCountFromSize(cells, tokens, amount)
    inflectName(cells, parts.name, amount, factor)
    for (const other of others) inflectName(cells, foodAfter(tokens, other), other, factor)
  }
  return runsOf(cells)
}

/** False where the fields were set apart from the line, and so know better. */
function statesAmountOf({ quantity, quantityMax = null, unit = null }, { amount, name }) {
  const [least, most] = amount.numbers
  const hasSameNumbers = least?.value === quantity && (most?.value ?? null) === quantityMax
  return name.length > 0 && hasSameNumbers && (amount.written?.unit.name ?? null) === unit
}

function runsFromFields({ quantity, quantityMax, unit, name, note }, factor, locale) {
  const scaled = { quantity: quantity * factor, quantityMax: quantityMax ? quantityMax * factor : null, unit }
  const shownName = unit || factor === 1 ? name : nameForCount(name, scaled.quantityMax ?? scaled.quantity)
  return [
    { text: formatAmount(scaled, locale), isAmount: true },
    { text: ` ${nameAndNote({ name: shownName, note })}`, isAmount: false },
  ]
}

/** One cell for each token, with the spaces before it, and a last one for the spaces that end the line. */
function cellsOf(line, tokens) {
  const ends = [...tokens, { text: '', start: line.length }]
  return ends.map(({ text, start }, index) => ({
    gap: line.slice(tokens[index - 1]?.end ?? 0, start),
    text,
    isAmount: false,
  }))
}

function markAmount(cells, { numbers, written, foodAt, foodEnd }) {
  // A unit after its food ("2 garlic cloves") stands apart from the number.
  const followsFood = written && written.at >= foodAt && written.at < foodEnd
  const end = written && !followsFood ? written.next : numbers.at(-1).next
  for (const cell of cells.slice(numbers[0].at, end)) cell.isAmount = true
}

/** Unscaled, "0.3333 cup" shows as ⅓ too. Words stay, and so does a fraction such as "1/16" that has no sign. */
function tidyFigures(cells, { numbers, written, impliesOne }, locale) {
  for (const { text, value, at, next } of impliesOne ? [] : numbers) {
    const figures = formatQuantity(value, written?.unit, locale)
    const losesFraction = text.includes('/') && /\d$/.test(figures) && !written?.unit.isMetric
    if (next === at + 1 && !/\p{L}/u.test(text) && !losesFraction) rewrite(cells, at, next, () => figures)
  }
}

function scaleMeasure(cells, { numbers, written, impliesOne }, factor, locale) {
  for (const { value, at, next } of numbers) {
    const figures = formatQuantity(value * factor, written?.unit, locale)
    if (impliesOne) rewrite(cells, at, at + 1, size => `${figures} × ${size}`)
    else rewrite(cells, at, next, () => figures)
  }
  if (written && written.one !== written.many) {
    const count = numbers.at(-1).value * factor
    rewrite(cells, written.at, written.next, text => formForCount(text, [written.one, written.many], count))
  }
}

/** "2 14 oz cans" would read as one number, and "4 - 8 oz steaks" as a range. */
function keepCountFromSize(cells, tokens, { numbers, impliesOne, sizeEnd }) {
  const { at, next } = numbers.at(-1)
  if (impliesOne) return
  if (tokens[next]?.value > 0) cells[at].text += ' ×'
  if (tokens[next]?.key === '-' && tokens[next + 1]?.value > 0 && sizeEnd > next + 2) cells[next].text = '×'
}

/** The name that a further count is of: "and 1 egg white", "(from 1 lime)". */
function foodAfter(tokens, { next }) {
  const rest = tokens.findIndex((token, at) => at >= next && (!token.isWord || REMARK_STARTS.has(tokens, at)))
  return tokens.slice(next, rest === -1 ? undefined : rest).map((_, offset) => next + offset)
}

function inflectName(cells, name, { numbers, written }, factor) {
  const count = numbers.at(-1).value
  if (written?.unit.name || isSeveral(count) === isSeveral(count * factor)) return
  const words = nameForCount(name.map(index => cells[index].text).join(' '), count * factor).split(' ')
  if (words.length === name.length) name.forEach((index, position) => (cells[index].text = words[position]))
}

function rewrite(cells, at, next, change) {
  const [first, ...rest] = cells.slice(at, next)
  first.text = change(first.text + rest.map(cell => cell.gap + cell.text).join(''))
  for (const cell of rest) Object.assign(cell, { gap: '', text: '' })
}

function runsOf(cells) {
  const runs = []
  const append = (text, isAmount) => {
    if (runs.at(-1)?.isAmount === isAmount) runs.at(-1).text += text
    else if (text) runs.push({ text, isAmount })
  }
  cells.forEach(({ gap, text, isAmount }, index) => {
    append(gap, isAmount && cells[index - 1]?.isAmount === true)
    append(text, isAmount)
  })
  return runs
}
