import { FlashList } from '@shopify/flash-list'
import { useImperativeHandle, useRef, useState } from 'react'
import { RefreshControl } from 'react-native'

import { useBottomClearance } from '../../context/BottomClearance'
import { KEYBOARD_DISMISS_MODE } from '../../platform/keyboard'
import WhileFocused from '../../platform/WhileFocused'
import { theme } from '../../style/theme'

// The library's own on phones. In a browser it would draw twice as far ahead, and every tap would pay for those rows.
const DRAW_DISTANCE = 250

// Left alone, the list draws and measures its first screen two rows at a time.
const WHOLE_FIRST_SCREEN = { initialDrawBatchSize: 16 }

const idOf = item => item.id

/**
 * A screen's recycling list. With `onRefresh` it can be pulled, and spins until that resolves. Its ref offers
 * `scrollToOffset`, which does nothing while the list rests.
 */
export default function LongList({ ref, onRefresh, ...props }) {
  const paddingBottom = useBottomClearance()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const list = useRef(null)
  useImperativeHandle(ref, () => ({ scrollToOffset: place => list.current?.scrollToOffset(place) }), [])

  async function refresh() {
    setIsRefreshing(true)
    await onRefresh()
    setIsRefreshing(false)
  }

  return (
    <WhileFocused listRef={list}>
      <FlashList
        ref={list}
        keyExtractor={idOf}
        drawDistance={DRAW_DISTANCE}
        overrideProps={WHOLE_FIRST_SCREEN}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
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
    </WhileFocused>
  )
}
