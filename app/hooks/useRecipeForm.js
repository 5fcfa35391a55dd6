import { useState } from 'react'

import { recipeInput } from '../../domain/schemas/recipe'
import { inputOf, settled, withRecipeText } from '../store/draft/recipeDraft'
import useForm from './useForm'
import useUnsavedWork from './useUnsavedWork'

/**
 * useForm over a recipe's draft. `submissions` counts the taps on Save, `intent` is the last one's, and `unsaved` guards
 * the ways out. `onSubmit(input, intent)` calls `unsaved.release` before it leaves.
 */
export default function useRecipeForm({ makeDraft, onSubmit }) {
  const [initial] = useState(makeDraft)
  const [tap, setTap] = useState({ submissions: 0 })
  const form = useForm({ initial, schema: recipeInput, toInput: inputOf, onSubmit })
  const [initialInput] = useState(() => JSON.stringify(inputOf(initial)))
  const isEdited = form.values !== initial && JSON.stringify(inputOf(form.values)) !== initialInput
  const unsaved = useUnsavedWork(isEdited)

  async function submit(intent) {
    form.setValues(settled)
    setTap(({ submissions }) => ({ submissions, intent }))
    await form.submit(intent)
    setTap(({ submissions }) => ({ submissions: submissions + 1, intent }))
  }

  function fillFrom(text) {
    // Field by field, which also clears each one's error.
    for (const [name, value] of Object.entries(withRecipeText(form.values, text))) form.set(name, value)
  }

  return { ...form, ...tap, isEdited, unsaved, submit, fillFrom }
}
