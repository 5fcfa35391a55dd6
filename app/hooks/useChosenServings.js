import { useState } from 'react'

import { servings as servingsRule } from '../../domain/schemas/fields'

/** The stepper's number, starting from a screen's `servings` parameter. It is undefined until there is a choice. */
export default function useChosenServings(parameter) {
  const [choice, setChoice] = useState(null)
  // A screen that is opened again with other servings starts afresh.
  const hasChosen = choice !== null && choice.parameter === parameter
  const chosen = hasChosen ? choice.servings : servingsRule.safeParse(Number(parameter)).data

  return [chosen, servings => setChoice({ parameter, servings })]
}
