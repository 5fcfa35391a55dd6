import { StyleSheet } from 'react-native'

import Text from './Text'

/** The small heading over a run of rows. */
export default function SectionTitle({ level = 2, style, ...props }) {
  return <Text variant='label' color='olive' level={level} style={[styles.title, style]} {...props} />
}

const styles = StyleSheet.create({
  title: { fontSize: 12, letterSpacing: 0.8, textTransform: 'uppercase' },
})
