import { useImperativeHandle, useLayoutEffect, useRef } from 'react'
import { TextInput } from 'react-native'

/** A browser's text area does not grow by itself. */
export default function GrowingInput({ ref, ...props }) {
  const input = useRef(null)
  useImperativeHandle(ref, () => input.current)

  function fit() {
    const area = input.current
    if (!area) return
    // The box keeps its height while the text is measured, or the page would jump.
    area.parentElement.style.minHeight = `${area.offsetHeight}px`
    area.style.height = 'auto'
    area.style.height = `${area.scrollHeight}px`
    area.parentElement.style.minHeight = ''
  }

  useLayoutEffect(fit, [props.value])

  return <TextInput ref={input} multiline rows={1} onLayout={fit} {...props} />
}
