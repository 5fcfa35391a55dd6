import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { readTypedItems } from '../../../domain/list/typedItems'
import { LIST_IS_FULL, manualItemInput } from '../../../domain/schemas/list'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import Field from '../core/Field'
import IconButton from '../core/IconButton'

function faultIn(items, room) {
  if (items.length === 0) return 'Enter an item, such as “foil” or “2 l milk”'
  if (items.length > room) return LIST_IS_FULL
  return items.map(item => manualItemInput.safeParse(item).error?.issues[0].message).find(Boolean)
}

/** Takes an item as one line, or a pasted list. It is multiline because a one-line input flattens what is pasted. */
export default function AddItemField({ weekStart }) {
  const { list } = useAccount()
  const { addItems } = useListActions()
  const [text, setText] = useState('')
  const [error, setError] = useState()

  function add(typed) {
    const items = readTypedItems(typed)
    const fault = faultIn(items, list.week(weekStart).roomForItems)
    setError(fault)
    setText(fault ? typed : '')
    if (!fault) addItems(weekStart, items)
  }

  function change(typed) {
    // In a browser, Enter arrives as a line break wherever the cursor is.
    const isEnter = typed.length === text.length + 1 && typed.split('\n').length > text.split('\n').length
    if (isEnter) return add(text)
    if (typed.includes('\n') && !text.includes('\n')) return add(typed)
    setText(typed)
    setError(undefined)
  }

  return (
    <Field
      label='Add an item'
      hideLabel
      placeholder='Add an item'
      multiline
      rows={text.includes('\n') ? 4 : 1}
      submitBehavior='submit'
      enterKeyHint='done'
      autoCapitalize='none'
      value={text}
      error={error}
      onChangeText={change}
      onSubmitEditing={() => add(text)}
      accessory={<IconButton icon='plus' label='Add item' color='brick' onPress={() => add(text)} />}
      style={styles.field}
      inputStyle={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  field: { marginHorizontal: theme.space.gutter, marginTop: theme.space.md, marginBottom: theme.space.xs },
  input: { maxHeight: 120 },
})
