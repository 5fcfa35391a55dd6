import { StyleSheet } from 'react-native'

import Touchable from '../core/Touchable'

const CROSSED = { color: 'olive', style: { textDecorationLine: 'line-through' } }

/**
 * A line that a tap crosses off, given `progress` from useProgress, and otherwise a plain one. `children` is a function
 * of the props for its text.
 */
export default function Crossable({ progress, id, children }) {
  if (!progress) return children({})
  const isDone = progress.isDone(id)

  return (
    <Touchable role='checkbox' aria-checked={isDone} onPress={() => progress.toggle(id)} style={styles.line}>
      {children(isDone ? CROSSED : {})}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
})
