import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Animated, Pressable, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useApp } from '../../context/AppContext'
import { canAnimateNatively } from '../../platform/motion'
import Overlay from '../../platform/Overlay'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const TITLE = 'Add a recipe'
const PLUS_RISE = 26

// The most used comes last, nearest the thumb.
const WAYS_TO_ADD = [
  { label: 'Connect a pin board', icon: 'pin-outline', screen: 'Boards' },
  { label: 'Write a recipe', icon: 'pencil-outline', screen: 'RecipeEditor' },
  { label: 'Paste a link', icon: 'link-variant', screen: 'Import' },
]

function OpenMenu({ bottom, onClose }) {
  const navigation = useNavigation()
  const isStill = useReducedMotion()
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0))
  const between = (from, to) => progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] })

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: 200, useNativeDriver: canAnimateNatively }).start()
  }, [progress])

  function open(screen) {
    onClose()
    navigation.navigate(screen)
  }

  return (
    <Overlay label={TITLE} onClose={onClose}>
      <View style={[styles.menu, { bottom }]}>
        {WAYS_TO_ADD.map(({ label, icon, screen }, index) => (
          <Animated.View
            key={screen}
            style={{ transform: [{ translateY: between(60 * (WAYS_TO_ADD.length - index), 0) }] }}
          >
            <Touchable onPress={() => open(screen)} style={styles.way}>
              <View style={[styles.circle, styles.wayCircle]}>
                <Icon name={icon} color='brick' size={24} />
              </View>
              <Text color='white' bold>
                {label}
              </Text>
            </Touchable>
          </Animated.View>
        ))}
        <Animated.View style={{ transform: [{ rotate: between('0deg', '45deg') }] }}>
          <IconButton
            icon='plus'
            label='Close'
            color='white'
            size={28}
            onPress={onClose}
            style={[styles.circle, styles.plus]}
          />
        </Animated.View>
      </View>
      {/* Last, so that the keyboard's focus starts in the menu. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.blackout} />
    </Overlay>
  )
}

/** The plus in the middle of the tab bar, and the ways of adding a recipe that spring from it. */
export default function PlusMenu({ barBottom }) {
  const { toasts } = useApp()
  const [isOpen, setIsOpen] = useState(false)
  const bottom = barBottom + PLUS_RISE

  // "Saved", left over from the last recipe, would seem to be about the next one.
  function open() {
    toasts.dismiss()
    setIsOpen(true)
  }

  return (
    <>
      <IconButton
        icon='plus'
        label={TITLE}
        color='white'
        size={28}
        onPress={open}
        style={[styles.circle, styles.plus, styles.onBar, { bottom }]}
      />
      {isOpen && <OpenMenu bottom={bottom} onClose={() => setIsOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  circle: { width: theme.size.plus, height: theme.size.plus, borderRadius: theme.radius.round },
  plus: { backgroundColor: theme.colors.brick, borderWidth: 3, borderColor: theme.colors.white },
  onBar: { position: 'absolute', ...theme.shadow },
  blackout: { position: 'absolute', inset: 0, backgroundColor: theme.colors.blackout },
  menu: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: theme.space.gutter,
    pointerEvents: 'box-none',
  },
  way: { alignItems: 'center', gap: theme.space.xs },
  wayCircle: { alignItems: 'center', justifyContent: 'center', backgroundColor: theme.colors.cream },
})
