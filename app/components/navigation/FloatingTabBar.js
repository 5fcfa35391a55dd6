import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import PlusMenu from './PlusMenu'

export default function FloatingTabBar({ state, descriptors, navigation }) {
  const bottom = Math.max(useSafeAreaInsets().bottom, theme.space.gutter)

  return (
    <View style={[styles.place, { paddingBottom: bottom }]}>
      <View style={[styles.skirt, { height: bottom + theme.size.tabBar / 2 }]} />
      <View role='tablist' style={styles.bar}>
        {state.routes.map((route, index) => {
          const { tabBarLabel, icon } = descriptors[route.key].options
          const isShown = index === state.index
          const color = isShown ? 'brick' : 'olive'
          return (
            <Touchable
              key={route.key}
              role='tab'
              aria-selected={isShown}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isShown && styles.shownTab, index === state.routes.length / 2 && styles.afterPlus]}
            >
              <Icon name={icon} color={color} size={22} />
              <Text variant='small' color={color} bold={isShown} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {tabBarLabel}
              </Text>
            </Touchable>
          )
        })}
      </View>
      <PlusMenu barBottom={bottom} />
    </View>
  )
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: theme.space.gutter,
    // Android sends no touches to what reaches outside its parent.
    paddingTop: theme.space.lg,
    pointerEvents: 'box-none',
  },
  // Without it, slivers of rows would show beneath the bar, and take taps that were meant for it.
  skirt: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: theme.colors.page },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 500,
    height: theme.size.tabBar,
    padding: theme.space.xs,
    backgroundColor: theme.colors.white,
    borderRadius: theme.radius.surface,
    ...theme.shadow,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: theme.space.sm },
  shownTab: { backgroundColor: theme.colors.cream },
  afterPlus: { marginLeft: theme.size.plus + theme.space.sm },
})
