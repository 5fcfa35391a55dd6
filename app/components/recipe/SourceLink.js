import { Linking, StyleSheet } from 'react-native'

import { siteName } from '../../../domain/links'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

export default function SourceLink({ url }) {
  return (
    <Touchable
      role='link'
      aria-label={`Open ${siteName(url)}`}
      onPress={() => Linking.openURL(url)}
      style={styles.link}
    >
      <Text variant='label' color='brick' numberOfLines={1} style={styles.site}>
        {siteName(url)}
      </Text>
      <Icon name='open-in-new' color='brick' size={14} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs, maxWidth: '100%' },
  site: { flexShrink: 1 },
})
