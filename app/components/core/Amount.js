import { StyleSheet, Text as NativeText } from 'react-native'

import Text from './Text'

// Our bold face lacks thirds and eighths, and whatever face stood in for it would be thin.
const MISSING_FRACTION = /([⅓⅔⅛⅜⅝⅞])/

/** An amount in bold, within a line of text. */
export default function Amount({ children, ...props }) {
  return (
    <Text bold {...props}>
      {children.split(MISSING_FRACTION).map((part, index) =>
        MISSING_FRACTION.test(part) ? (
          <NativeText key={index} style={styles.fraction}>
            {part}
          </NativeText>
        ) : (
          part
        ),
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  fraction: { fontFamily: 'System', fontWeight: 'bold' },
})
