import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import useMealActions from '../../hooks/useMealActions'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'

const fingerOf = event => ({ x: event.absoluteX, y: event.absoluteY })

/** The one part of a meal that drags it, so that the rest still scrolls. Screen readers use the sheet's Move instead. */
export default function DragHandle({ entry, drag }) {
  const meals = useMealActions()
  // A meal that another device removes in mid-drag takes its gesture with it.
  useEffect(() => () => void (drag.entry?.id === entry.id && drag.stop()), [drag, entry.id])

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(event => drag.start(entry, fingerOf(event)))
    .onUpdate(event => drag.move(fingerOf(event)))
    .onEnd((event, isDropped) => isDropped && drag.target && meals.change(entry, drag.target))
    .onFinalize(drag.stop)

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID='drag-handle' collapsable={false} style={styles.handle}>
        <Icon name='drag-vertical' size={24} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // It reaches over the picture's edge, to be wide enough for a thumb without taking room from the title.
  handle: {
    zIndex: 1,
    width: theme.size.target,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: -theme.space.gutter,
    paddingLeft: 2,
    cursor: 'pointer',
  },
})
