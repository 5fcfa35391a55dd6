import newId from '../../platform/newId'

// The editor shows ingredients and steps as flat lists of rows, `{key, text, isHeading}`, so that a heading can be moved
// like any other row.

export const onOneLine = text => text.replace(/\s*\n\s*/g, ' ')

export const newRow = fields => ({ key: newId(), text: '', isHeading: false, ...fields })

export const headingRow = (text = '') => newRow({ text, isHeading: true })

/** `contentOf` gives an item's row its fields. A later group without a heading gets a blank one, to end the last. */
export function rowsOf(groups, contentOf) {
  return groups.flatMap(({ heading, items }, place) => [
    ...(heading || place > 0 ? [headingRow(heading ?? '')] : []),
    ...items.map(item => newRow(contentOf(item))),
  ])
}

export function moveRow(rows, row, by) {
  const rest = rows.filter(other => other !== row)
  rest.splice(rows.indexOf(row) + by, 0, row)
  return rest
}

/**
 * The rows that will be saved, each with the `heading` row above it. A recipe cannot hold a heading with nothing under
 * it, so that is saved as a row of its own rather than lost.
 */
export function entriesOf(rows, isFilled = row => row.text.trim() !== '') {
  const kept = rows.filter(row => row.isHeading || isFilled(row))
  const entries = []
  let heading = null
  kept.forEach((row, index) => {
    if (!row.isHeading) entries.push({ row, heading })
    else if (kept[index + 1]?.isHeading === false) heading = row
    else if (row.text.trim()) entries.push({ row, heading })
  })
  return entries
}
