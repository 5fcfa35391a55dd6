import { useRef } from 'react'

/** Lets the return key move from one field to the next: `[propsOfTheFirst, propsOfTheNext]`. */
export default function useNextField() {
  const ref = useRef(null)
  return [{ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => ref.current.focus() }, { ref }]
}
