import { measureAt } from '../ingredients/measures.js'
import { tokenize } from '../ingredients/tokens.js'
import { isUnit } from '../ingredients/units.js'
import { hasAmount, isSubheading } from './lineKinds.js'

/** Copied from a table, "200 g" and "flour" land on two lines, in either order. This makes them one again. */
export function withAmountsJoined(lines) {
  // One alone is more likely a food: "4 cloves".
  if (lines.filter(isBareAmount).length < 2) return lines
  const [first, second] = lines.filter(line => !line.heading && !isSubheading(line))
  const amountsFollow = second !== undefined && !hasAmount(first) && isBareAmount(second)
  const belongTogether = (above, line) => {
    if (isUnit(line.text)) return /[\d¼-¾]$/.test(above.text)
    const [amount, food] = amountsFollow ? [line, above] : [above, line]
    return isBareAmount(amount) && !hasAmount(food) && !food.heading && !isSubheading(food)
  }

  const joined = []
  for (const line of lines) {
    const above = joined.at(-1)
    if (above && belongTogether(above, line))
      joined[joined.length - 1] = { ...above, text: `${above.text} ${line.text}` }
    else joined.push(line)
  }
  return joined
}

function isBareAmount(line) {
  const tokens = tokenize(line.text)
  return measureAt(tokens, 0)?.next === tokens.length
}
