import { useNavigation, useRoute } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { TabView } from 'react-native-tab-view'

import { theme } from '../../style/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

function TabStrip({ navigationState: { routes, index }, jumpTo }) {
  return (
    <View role='tablist' style={styles.strip}>
      {routes.map(({ key, title, icon }, position) => {
        const isShown = position === index
        const color = isShown ? 'brick' : 'olive'
        return (
          <Touchable
            key={key}
            role='tab'
            aria-selected={isShown}
            onPress={() => jumpTo(key)}
            style={[styles.tab, isShown && styles.shownTab]}
          >
            {icon && <Icon name={icon} color={color} size={18} />}
            <Text variant='label' color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

/**
 * Swipeable pages. Each of `tabs` is `{key, title, icon?, content}`; a page is built when it is first shown. The
 * route's `tab` parameter names the one to start on, so that it outlives a reload; without it `firstKey` does.
 */
export default function TopTabs({ tabs, firstKey }) {
  const navigation = useNavigation()
  const { params } = useRoute()
  const [shownKey, setShownKey] = useState(params?.tab ?? firstKey)
  const index = Math.max(
    0,
    tabs.findIndex(tab => tab.key === shownKey),
  )
  const { width } = useWindowDimensions()
  const isStill = useReducedMotion()

  function show(position) {
    setShownKey(tabs[position].key)
    navigation.setParams({ tab: tabs[position].key })
  }

  return (
    <TabView
      lazy
      animationEnabled={!isStill}
      navigationState={{ index, routes: tabs.map(({ key, title, icon }) => ({ key, title, icon })) }}
      initialLayout={{ width: Math.min(width, theme.size.column) }}
      renderTabBar={props => <TabStrip {...props} />}
      renderScene={({ route }) => (
        <View inert={route.key !== tabs[index].key} style={styles.page}>
          {tabs.find(tab => tab.key === route.key).content}
        </View>
      )}
      onIndexChange={show}
    />
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: theme.colors.divider },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  shownTab: { borderBottomColor: theme.colors.terracotta },
  title: { flexShrink: 1 },
  page: { flex: 1 },
})
