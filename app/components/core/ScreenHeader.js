import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { theme } from '../../style/theme'
import IconButton from './IconButton'
import Text from './Text'

const WAYS_OUT = { back: { icon: 'arrow-left', label: 'Back' }, close: { icon: 'close', label: 'Close' } }

export default function ScreenHeader({ title, wayOut, actions, measure }) {
  const navigation = useNavigation()
  const { top, left, right } = useSafeAreaInsets()

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[measure, styles.bar]}>
        {wayOut && <IconButton {...WAYS_OUT[wayOut]} onPress={() => navigation.goBack()} />}
        <View style={[styles.title, !wayOut && styles.leadingTitle]}>
          {title ? (
            <Text variant='title' level={1} numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: theme.colors.cream },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: theme.size.header, paddingHorizontal: theme.space.xs },
  title: { flex: 1, marginHorizontal: theme.space.xs },
  leadingTitle: { marginLeft: theme.space.md },
})
