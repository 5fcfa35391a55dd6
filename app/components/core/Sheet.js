import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useLayoutEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AccountContext, useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import Overlay from '../../platform/Overlay'
import { theme } from '../../style/theme'
import IconButton from './IconButton'
import Text from './Text'
import Toast from './Toast'

const MAX_WIDTH = 520
const RISE = { duration: 180 }

// The library's own roles and names would be stops for the Tab key and for a screen reader.
const UNANNOUNCED = { accessible: false, accessibilityRole: 'none', accessibilityLabel: null }

const Backdrop = props => <BottomSheetBackdrop {...props} {...UNANNOUNCED} appearsOnIndex={0} disappearsOnIndex={-1} />

const Handle = () => <View style={styles.handle} />

const Ground = ({ style }) => <View style={[style, styles.ground]} />

/** A bottom sheet, open for as long as it is rendered. */
export default function Sheet({ title, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  // On a phone the content outlives the sheet by one render, in which the user may already be signed out.
  const account = useAccount()
  const { toasts } = useApp()

  useLayoutEffect(() => {
    toasts.sheetOpened()
    return toasts.sheetClosed
  }, [toasts])

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <BottomSheet
          enablePanDownToClose
          {...UNANNOUNCED}
          keyboardBlurBehavior='restore'
          animationConfigs={RISE}
          topInset={top + theme.space.gutter}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          backgroundComponent={Ground}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
            <View style={[styles.content, { paddingBottom: bottom + theme.space.lg }]}>
              <View style={styles.heading}>
                <Text variant='title' level={2} numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon='close' label='Close' color='olive' onPress={onClose} style={styles.close} />
              </View>
              <AccountContext value={account}>{children}</AccountContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <Toast isOverSheet />
      </GestureHandlerRootView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  ground: {
    backgroundColor: theme.colors.page,
    borderTopLeftRadius: theme.radius.surface,
    borderTopRightRadius: theme.radius.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: theme.space.sm,
    backgroundColor: theme.colors.terracotta,
    borderRadius: theme.radius.round,
  },
  content: { gap: theme.space.gutter, paddingHorizontal: theme.space.gutter },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, minWidth: 0, paddingTop: 6 },
  close: { marginRight: -theme.space.sm },
})
