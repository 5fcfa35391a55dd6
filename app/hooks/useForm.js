import { useRef, useState } from 'react'

import { messagesByField } from '../../domain/schemas/fields'
import RequestFailure from '../api/RequestFailure'

/**
 * A form checked by the schema that the server uses. `toInput` turns what was typed into the schema's shape, and
 * `onSubmit` gets the checked result. What was typed is kept whatever goes wrong: a field's fault lands in `errors`, any
 * other in `failure`.
 */
export default function useForm({ initial, schema, toInput = values => values, onSubmit }) {
  const [values, setValues] = useState(initial)
  const [errors, setErrors] = useState({})
  const [failure, setFailure] = useState(null)
  const [isBusy, setIsBusy] = useState(false)
  // State would still be stale at the second tap of a double tap.
  const isSubmitting = useRef(false)

  function set(name, value) {
    setValues(current => ({ ...current, [name]: value }))
    setErrors(current => Object.fromEntries(Object.entries(current).filter(([path]) => path.split('.')[0] !== name)))
  }

  async function submit(intent) {
    if (isSubmitting.current) return
    const checked = schema.safeParse(toInput(values))
    setErrors(checked.success ? {} : messagesByField(checked.error.issues))
    setFailure(null)
    if (!checked.success) return

    isSubmitting.current = true
    setIsBusy(true)
    try {
      await onSubmit(checked.data, intent)
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error
      const fields = error.details.fields ?? {}
      setErrors(fields)
      if (!Object.keys(fields).some(path => path.split('.')[0] in values)) setFailure(error)
    } finally {
      isSubmitting.current = false
      setIsBusy(false)
    }
  }

  const field = name => ({ value: values[name], error: errors[name], onChangeText: text => set(name, text) })

  return { values, errors, failure, isBusy, set, setValues, field, submit }
}
