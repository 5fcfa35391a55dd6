import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

const PAUSE_MS = 300

/** For a search that asks the server: `box` is the SearchBox's props, and `query` follows once the typing pauses. */
export default function useSearchText() {
  const [text, setText] = useState('')
  const [query, setQuery] = useState('')
  const setQueryLater = useMemo(() => debounce(setQuery, PAUSE_MS), [])
  useEffect(() => setQueryLater.cancel, [setQueryLater])

  function onChangeText(typed) {
    setText(typed)
    setQueryLater(typed.trim())
    if (typed === '') setQueryLater.flush()
  }

  return { query, box: { value: text, onChangeText, onSubmitEditing: () => setQueryLater.flush() } }
}
