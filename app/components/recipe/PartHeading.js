import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'

/** "Ingredients" or "Steps", with the children at the end of its line. */
export default function PartHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text variant='title' level={2}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: theme.space.md,
    minHeight: theme.size.target,
    marginBottom: theme.space.xs,
  },
})
