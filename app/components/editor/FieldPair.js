import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import useWidthForText from '../../hooks/useWidthForText'
import { theme } from '../../style/theme'

const NARROWEST_FOR_TWO = 280

/** Two short fields side by side, or one above the other where large text needs the width. */
export default function FieldPair({ children }) {
  const fitsBoth = useWidthForText() >= NARROWEST_FOR_TWO

  return (
    <View style={[styles.pair, fitsBoth && styles.row]}>
      {Children.map(children, field => (
        <View style={fitsBoth && styles.half}>{field}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { gap: theme.space.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
})
