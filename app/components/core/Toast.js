import { observer } from 'mobx-react-lite'
import { useDeferredValue, useEffect, useState } from 'react'
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useApp } from '../../context/AppContext'
import useAnnouncement from '../../hooks/useAnnouncement'
import { useKeyboardHeight } from '../../platform/keyboard'
import { canAnimateNatively } from '../../platform/motion'
import { theme } from '../../style/theme'
import Button from './Button'
import Icon from './Icon'
import Text from './Text'

const READING_MS = 4000
const DECIDING_MS = 8000
const ABOVE_TAB_BAR = 112
const ABOVE_FOOTER = 76

function Message({ toast, onDone }) {
  const { message, icon, actions } = toast
  const isStill = useReducedMotion()
  const [scale] = useState(() => new Animated.Value(isStill ? 1 : 0.4))
  const swipe = Gesture.Fling()
    .direction(Directions.LEFT | Directions.RIGHT | Directions.DOWN)
    .runOnJS(true)
    .onStart(onDone)

  useAnnouncement(message)
  useEffect(() => {
    Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: canAnimateNatively }).start()
    const timer = setTimeout(onDone, actions.length > 0 ? DECIDING_MS : READING_MS)
    return () => clearTimeout(timer)
  }, [actions, scale, onDone])

  function choose(action) {
    onDone()
    action.onPress()
  }

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.toast}>
        <View style={styles.words}>
          <Animated.View style={{ transform: [{ scale }] }}>
            <Icon name={icon} color='brick' size={24} />
          </Animated.View>
          <Text style={styles.message}>{message}</Text>
        </View>
        <View style={styles.actions}>
          {actions.map(action => (
            <Button
              key={action.label}
              title={action.label}
              kind='plain'
              onPress={() => choose(action)}
              style={styles.action}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  )
}

/** The app has one, above the tab bar. An open sheet covers that, so it has its own, at the top of the screen. */
export default observer(function Toast({ isOverSheet = false }) {
  const { toasts } = useApp()
  const { top, bottom } = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const aboveFooter = ABOVE_FOOTER * useWindowDimensions().fontScale
  const { current: toast } = toasts
  // The tapped control answers first, and its toast a frame later.
  const isDue = useDeferredValue(toast) === toast
  if (isOverSheet !== toasts.isSheetOpen) return null

  const lift = keyboardHeight > 0 ? keyboardHeight + aboveFooter : Math.max(ABOVE_TAB_BAR, aboveFooter)
  const edge = isOverSheet ? { top: top + theme.space.gutter } : { bottom: bottom + lift }

  return (
    <View role='status' testID='toast' style={[styles.place, edge]}>
      {toast && isDue && <Message key={toast.id} toast={toast} onDone={toasts.dismiss} />}
    </View>
  )
})

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: theme.space.gutter,
    right: theme.space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 460,
    paddingVertical: 6,
    paddingLeft: theme.space.md,
    paddingRight: theme.space.xs,
    backgroundColor: theme.colors.white,
    borderRadius: theme.radius.surface,
    ...theme.shadow,
  },
  words: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 10 },
  message: { flex: 1, paddingVertical: 10, fontSize: 15, lineHeight: 19 },
  actions: { flexDirection: 'row' },
  action: { paddingHorizontal: theme.space.sm },
})
