import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from './Text'

export default function Spinner({ message }) {
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={message ?? 'Loading'} size='large' color={theme.colors.terracotta} />
      {message && (
        <Text color='olive' centred>
          {message}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  spinner: { alignItems: 'center', gap: theme.space.md, padding: theme.space.xl },
})
