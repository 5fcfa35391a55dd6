import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { findLink } from '../../../domain/links'
import { linkInput } from '../../../domain/schemas/recipe'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'
import { readClipboard } from '../../platform/clipboard'
import { readShared } from '../../store/draft/readShared'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Field from '../core/Field'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import OtherWayIn from './OtherWayIn'

// Keys, and the words that a keyboard suggests, add less than this in one go.
const SHORTEST_PASTE = 12

/** Asks for a link. A pasted one loads at once. `handedOver` is something shared or pasted that holds no link. */
export default function LinkForm({ handedOver = '' }) {
  const navigation = useNavigation()
  const { toasts } = useApp()
  const open = params => navigation.replace('Import', params)
  const form = useForm({ initial: { url: handedOver }, schema: linkInput, onSubmit: open })
  const { value, error } = form.field('url')
  const standingError =
    value !== '' && value === handedOver && linkInput.shape.url.safeParse(value).error.issues[0].message

  function takePaste(text) {
    const { link, recipeText } = readShared({ text })
    open(link && !recipeText ? { url: link } : { text })
  }

  function change(text) {
    if (text.length - value.length >= SHORTEST_PASTE && findLink(text)) takePaste(text)
    else form.set('url', text)
  }

  async function paste() {
    const text = await readClipboard()
    if (text.trim()) takePaste(text)
    else toasts.showFailure({ message: "Nothing to paste. Copy the recipe's link first." })
  }

  return (
    <Screen title='Save from the web' wayOut='close'>
      <ScrollBody>
        <Text color='olive'>Paste a link from any recipe site or blog. You keep just the recipe.</Text>
        <View style={styles.card}>
          <Field
            label='Recipe link'
            placeholder='example.com/dal'
            inputMode='url'
            enterKeyHint='go'
            autoCapitalize='none'
            autoCorrect={false}
            value={value}
            error={error || standingError}
            onChangeText={change}
            onSubmitEditing={form.submit}
          />
          <View style={styles.buttons}>
            <Button
              title='Paste'
              icon='content-paste'
              kind={value ? 'white' : 'primary'}
              onPress={paste}
              style={styles.button}
            />
            <Button title='Get recipe' kind={value ? 'primary' : 'white'} onPress={form.submit} style={styles.button} />
          </View>
        </View>
        <OtherWayIn />
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.md,
    padding: theme.space.gutter,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.card,
  },
  buttons: { flexDirection: 'row', gap: theme.space.sm },
  button: { flex: 1 },
})
