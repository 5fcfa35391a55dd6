import { useRoute } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { recipeInput } from '../../domain/schemas/recipe'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'
import { inputOf, settled, withRecipeText } from '../store/draft/recipeDraft'
import useForm from './useForm'
import useUnsavedWork from './useUnsavedWork'

/**
 * useForm over a recipe's draft. `submissions` counts the taps on Save, `intent` is the last one's, and `unsaved` guards
 * the ways out. `onSubmit(input, intent)` calls `unsaved.release` before it leaves. Edits are kept on the device until
 * then, and `initial` is the draft that they were made to. Saving must wait while the photo `isUploading`.
 */
export default function useRecipeForm({ makeDraft, onSubmit }) {
  const { drafts } = useAccount()
  const { waitingLinks } = useApp()
  const { name, params = {} } = useRoute()
  const [route] = useState({ name, params })
  const [kept] = useState(() => drafts.find(route))
  const [initial] = useState(kept?.initial ?? makeDraft)
  const [tap, setTap] = useState({ submissions: 0 })
  const [isUploading, setIsUploading] = useState(false)
  const form = useForm({ initial: kept?.values ?? initial, schema: recipeInput, toInput: inputOf, onSubmit })
  const [initialInput] = useState(() => JSON.stringify(inputOf(initial)))
  const isEdited = form.values !== initial && JSON.stringify(inputOf(form.values)) !== initialInput
  const unsaved = useUnsavedWork(isEdited, () => drafts.drop(route))

  useEffect(() => {
    if (isEdited) drafts.keep({ route, initial, values: form.values })
    else drafts.drop(route)
  }, [drafts, route, initial, isEdited, form.values])

  // A form that is open must not be opened again by the return of the connection.
  useEffect(() => waitingLinks.drop(route), [waitingLinks, route])

  function keepUntilOnline() {
    waitingLinks.hold(route)
    unsaved.leave()
  }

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

  return {
    ...form,
    ...tap,
    initial,
    isEdited,
    isResumed: Boolean(kept) && isEdited,
    isUploading,
    setIsUploading,
    unsaved,
    keepUntilOnline,
    submit,
    fillFrom,
  }
}
