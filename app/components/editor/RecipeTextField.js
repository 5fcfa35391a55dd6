import { StyleSheet, View } from 'react-native'

import { useApp } from '../../context/AppContext'
import { readClipboard } from '../../platform/clipboard'
import { isPaste } from '../../store/draft/recipeDraft'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import GrowingField from './GrowingField'

/** The short cut to a filled form: paste the whole recipe. */
export default function RecipeTextField({ form }) {
  const { toasts } = useApp()
  const typed = form.values.recipeText

  async function paste() {
    const text = await readClipboard()
    if (!text.trim()) return toasts.showFailure({ message: "Nothing to paste. Copy the recipe's text first." })
    form.fillFrom(text)
  }

  return (
    <View style={styles.card}>
      <GrowingField
        label="The recipe's text"
        placeholder='Paste it to fill the fields'
        value={typed}
        onChangeText={text => (isPaste(typed, text) ? form.fillFrom(text) : form.set('recipeText', text))}
        accessory={typed === '' && <Button title='Paste' icon='content-paste' kind='plain' onPress={paste} />}
      />
      {typed !== '' && <Button title='Fill the fields' kind='olive' onPress={() => form.fillFrom(typed)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.sm,
    padding: theme.space.md,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.surface,
  },
})
