import { readMinutes } from '../recipeWords/duration.js'
import { readYield, statesYield } from '../recipeWords/yield.js'
import { foldText } from '../text.js'
import { PART_TIME, TOTAL_TIME, YIELD_OPENING } from './words.js'

const LONGEST_FACT_LINE = 120
const BETWEEN_FACTS = / ?[|·•;] ?|, (?=\D)| [–—/] |(?<=\d (?:mins?|minutes|hrs?|hours?)) (?=[A-Z])/
// Recipe cards spell a unit out for screen readers, and a copy has both: "10 minutes mins".
const SECOND_SPELLING = /(?<=minutes?|hours?) (?:mins?|hrs?)\b/g
const COUNT_AND_WORD = /^\d+(?: ?[-–] ?\d+)? ?\S+$/
const DURATION_ONLY = /^:? ?(?:about |ca\.? )?\d[^a-z]*(?:[a-z]+\.?(?: ?\d[^a-z]*(?:[a-z]+\.?)?)?)?$/

/** Takes "Serves 4" and "Prep time: 10 min" out of the lines. Gives what they state, and the lines that are left. */
export function takeFacts(lines) {
  const facts = []
  const rest = []
  for (let at = 0; at < lines.length; at += 1) {
    const line = lines[at]
    const alone = factsIn(line)
    // Copied from a page, a label and its value often land on two lines.
    const joined =
      alone.length === 0 && isBareLabel(line) ? factsIn({ text: `${line.text} ${lines[at + 1]?.text}` }) : []
    facts.push(...alone, ...joined)
    if (joined.length > 0) at += 1
    else if (line.heading || alone.length === 0) rest.push(line)
  }
  const yields = facts.flatMap(fact => fact.yield ?? [])
  const partMinutes = facts.reduce((sum, fact) => sum + (fact.partMinutes ?? 0), 0)
  const totalMinutes = facts.find(fact => fact.totalMinutes)?.totalMinutes ?? (partMinutes || null)
  return { facts: { ...readYield(yields), totalMinutes }, lines: rest }
}

function factsIn({ text, heading, marker }) {
  if (text.length > LONGEST_FACT_LINE || marker === 'number') return []
  if (heading === 'ingredients') return statesYield(text) ? [{ yield: text.match(/\d+/)?.[0] }] : []
  const facts = text.split(BETWEEN_FACTS).map(factIn)
  return facts.every(Boolean) ? facts : []
}

function factIn(text) {
  const folded = foldText(text)
    .replace(/^\(|[).]$/g, '')
    .replace(SECOND_SPELLING, '')
  if (statesYield(text) && (YIELD_OPENING.test(folded) || COUNT_AND_WORD.test(folded)))
    return { yield: text.replace(/^\((.*)\)$/, '$1') }
  const totalMinutes = minutesAfter(TOTAL_TIME, folded)
  // "Cook 10 minutes." is a step.
  const partMinutes = text.endsWith('.') && !/:|time/.test(folded) ? null : minutesAfter(PART_TIME, folded)
  return totalMinutes || partMinutes ? { totalMinutes, partMinutes } : null
}

function minutesAfter(label, folded) {
  const value = folded.replace(label, '')
  return value !== folded && DURATION_ONLY.test(value) ? readMinutes(value.replace(':', '')) : null
}

function isBareLabel({ folded, heading }) {
  return !heading && [YIELD_OPENING, TOTAL_TIME, PART_TIME].some(label => /^:?$/.test(folded.replace(label, '')))
}
