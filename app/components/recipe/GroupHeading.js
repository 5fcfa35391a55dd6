import { StyleSheet } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'

/** The heading over some of a recipe's ingredients or steps: "For the sauce". */
export default function GroupHeading({ title, isLarge }) {
  return (
    <Text variant={isLarge ? 'title' : 'name'} color='brick' level={3} style={styles.heading}>
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: theme.space.md, paddingBottom: theme.space.xs },
})
