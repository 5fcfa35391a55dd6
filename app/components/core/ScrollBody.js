import { ScrollView, StyleSheet } from 'react-native'

import { useBottomClearance } from '../../context/BottomClearance'
import { theme } from '../../style/theme'

/** A screen's scrolling content, inside the gutter. */
export default function ScrollBody({ style, ...props }) {
  const paddingBottom = useBottomClearance()

  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: { gap: theme.space.gutter, paddingHorizontal: theme.space.gutter, paddingTop: theme.space.gutter },
})
