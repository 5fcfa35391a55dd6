import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BottomClearance } from '../../context/BottomClearance'
import ScreenFrame from '../../platform/ScreenFrame'
import { column, theme, wideColumn } from '../../style/theme'
import ScreenHeader from './ScreenHeader'
import SyncStatus from './SyncStatus'

// The floating bar, the gap beneath it and the plus that rises out of it.
const TAB_BAR_CLEARANCE = theme.size.tabBar + theme.size.plus

/**
 * The frame of every screen: header, sync status, content, and a `footer` that stays in view above the keyboard.
 * A `band` continues the header. `wayOut` is 'back' or 'close'. The content scrolls itself, as
 * a ScrollBody or a list padded by useBottomClearance.
 */
export default function Screen({ title, wayOut, actions, band, footer, isWide, children }) {
  const { bottom, left, right } = useSafeAreaInsets()
  const isTab = useContext(BottomTabBarHeightContext) !== undefined
  const measure = isWide ? wideColumn : column
  const clearance = footer ? theme.space.gutter : bottom + (isTab ? TAB_BAR_CLEARANCE : theme.space.lg)

  return (
    <ScreenFrame style={styles.screen}>
      <ScreenHeader title={title} wayOut={wayOut} actions={actions} measure={measure} />
      {band}
      <SyncStatus />
      <View style={[styles.content, measure, { paddingLeft: left, paddingRight: right }]}>
        <BottomClearance value={clearance}>{children}</BottomClearance>
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, theme.space.md) }]}>
          <View style={[column, styles.footerRow]}>{footer}</View>
        </View>
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  content: { flex: 1 },
  footer: {
    paddingTop: theme.space.md,
    backgroundColor: theme.colors.white,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  footerRow: { flexDirection: 'row', gap: theme.space.sm, paddingHorizontal: theme.space.gutter },
})
