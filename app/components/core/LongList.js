import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { useBottomClearance } from '../../context/BottomClearance'
import { theme } from '../../style/theme'

const idOf = item => item.id

/** A screen's recycling list. With `onRefresh` it can be pulled, and spins until that resolves. */
export default function LongList({ onRefresh, ...props }) {
  const paddingBottom = useBottomClearance()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refresh() {
    setIsRefreshing(true)
    await onRefresh()
    setIsRefreshing(false)
  }

  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      // Left on, a new first item would be added out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom, paddingHorizontal: theme.space.gutter }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={theme.colors.terracotta}
            colors={[theme.colors.terracotta]}
          />
        )
      }
      {...props}
    />
  )
}
