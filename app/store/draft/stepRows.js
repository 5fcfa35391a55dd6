import { stepGroupsOf } from '../../../domain/recipeGroups'
import { headingText, isSubheading } from '../../../domain/recipeText/lineKinds'
import { linesOf } from '../../../domain/recipeText/lines'
import { entriesOf, headingRow, newRow, rowsOf } from './rows'

export const stepRowsOf = recipe => rowsOf(stepGroupsOf(recipe), text => ({ text }))

/** A step for each line that is typed or pasted, without its number. */
export function readStepRows(text) {
  return linesOf(text)
    .filter(line => line.heading !== 'steps')
    .map(line => (isSubheading(line) ? headingRow(headingText(line)) : newRow({ text: line.text })))
}

export function stepsOf(rows) {
  const entries = entriesOf(rows)
  const stepSections = entries.flatMap(({ heading }, start) =>
    heading?.text.trim() && heading !== entries[start - 1]?.heading ? [{ title: heading.text, start }] : [],
  )
  return { steps: entries.map(({ row }) => row.text), stepSections }
}
