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
      <View style={[measure, styles.bar, !wayOut && styles.wrappingBar]}>
        {wayOut && <IconButton {...WAYS_OUT[wayOut]} onPress={() => navigation.goBack()} />}
        <View style={wayOut ? styles.title : styles.leadingTitle}>
          {title ? (
            <Text variant='title' level={1} numberOfLines={2} maxFontSizeMultiplier={1.5}>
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
  // With large text, a tab's actions move below its title.
  wrappingBar: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center' },
  title: { flex: 1, margin: theme.space.xs },
  leadingTitle: { flexGrow: 1, marginLeft: theme.space.md },
})
