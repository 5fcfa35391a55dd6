import { StyleSheet, View } from 'react-native'

import { capitalised } from '../../../domain/text'
import { theme } from '../../style/theme'
import Button from './Button'

/** One of a few words, such as a meal. */
export default function Choices({ label, words, chosen, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} style={styles.choices}>
      {words.map(word => (
        <Button
          key={word}
          role='radio'
          aria-checked={word === chosen}
          title={capitalised(word)}
          kind={word === chosen ? 'olive' : 'cream'}
          onPress={() => onChange(word)}
          style={styles.choice}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  choice: { flexGrow: 1, minWidth: '30%' },
})
