import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'

export default function Tip({ icon, title, message, children }) {
  return (
    <View style={styles.tip}>
      <Icon name={icon} color='brick' size={24} />
      <View style={styles.words}>
        <Text variant='name' level={2}>
          {title}
        </Text>
        <Text color='olive'>{message}</Text>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: theme.space.md, paddingTop: theme.space.sm },
  words: { flex: 1, gap: theme.space.xs },
})
