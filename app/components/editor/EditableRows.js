import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { LIMITS } from '../../../domain/limits'
import { useApp } from '../../context/AppContext'
import { headingRow, moveRow } from '../../store/draft/rows'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Field from '../core/Field'
import FieldError from '../core/FieldError'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import PartHeading from '../recipe/PartHeading'
import RowEditor from './RowEditor'

/** The form's errors under one row's path, by the rest of their path: `name`, or '' for the row itself. */
function errorsUnder(errors, path) {
  const found = Object.entries(errors).filter(([faulty]) => `${faulty}.`.startsWith(`${path}.`))
  return found.length > 0 && Object.fromEntries(found.map(([faulty, error]) => [faulty.slice(path.length + 1), error]))
}

function HeadingFields({ row, onChange, onClose }) {
  return (
    <Field
      autoFocus={row.text === ''}
      label='Heading'
      placeholder='e.g. For the sauce'
      maxLength={LIMITS.shortText}
      value={row.text}
      onChangeText={text => onChange({ ...row, text })}
      onSubmitEditing={onClose}
    />
  )
}

function HeadingSummary({ row }) {
  return (
    <Text variant='name' color={row.text ? 'brick' : 'olive'}>
      {row.text || 'No heading'}
    </Text>
  )
}

/**
 * The draft's list called `name`, reading as it will in the recipe. A tap turns a row from its `Summary` into its
 * `Fields`. `entries` are the rows that will be saved, and the children the box that adds more.
 */
export default function EditableRows({ form, name, title, entries, Summary, Fields, faultRef, children }) {
  const { toasts } = useApp()
  const [openKey, setOpenKey] = useState(null)
  const rows = form.values[name]
  const places = new Map(entries.map(({ row }, place) => [row, place]))
  const errorsOf = row => errorsUnder(form.errors, `${name}.${places.get(row)}`)
  const firstFaulty = rows.find(errorsOf)

  function change(nextRows, openRow) {
    form.set(name, nextRows)
    setOpenKey(openRow?.key)
  }

  function addHeading() {
    const heading = headingRow()
    change([...rows, heading], heading)
  }

  function remove(row, index) {
    const putBack = () =>
      form.setValues(draft => ({
        ...draft,
        [name]: [...draft[name].slice(0, index), row, ...draft[name].slice(index)],
      }))
    change(rows.filter(other => other !== row))
    toasts.showDone({ icon: 'trash-can-outline', message: 'Removed' }, { undo: putBack })
  }

  function renderRow(row, index) {
    const [RowSummary, RowFields] = row.isHeading ? [HeadingSummary, HeadingFields] : [Summary, Fields]
    const errors = errorsOf(row)
    const number = places.has(row) ? places.get(row) + 1 : null
    const close = () => change(rows)

    if (row.key !== openKey && !errors) {
      return (
        <Touchable key={row.key} onPress={() => setOpenKey(row.key)} style={styles.row}>
          <View style={styles.summary}>
            <RowSummary row={row} number={number} />
          </View>
          <Icon name='pencil-outline' size={16} />
        </Touchable>
      )
    }
    return (
      <RowEditor
        key={row.key}
        ref={row === firstFaulty ? faultRef : undefined}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onMove={by => change(moveRow(rows, row, by), row)}
        onRemove={() => remove(row, index)}
        onClose={close}
      >
        <RowFields
          row={row}
          errors={errors || {}}
          onChange={next =>
            change(
              rows.map(other => (other === row ? next : other)),
              next,
            )
          }
          onClose={close}
        />
      </RowEditor>
    )
  }

  return (
    <View role='group' aria-label={title}>
      <PartHeading title={title}>
        <Button title='Add a heading' kind='plain' onPress={addHeading} style={styles.addHeading} />
      </PartHeading>
      <View ref={firstFaulty ? undefined : faultRef}>
        <FieldError>{form.errors[name]}</FieldError>
      </View>
      {rows.map(renderRow)}
      <View style={rows.length > 0 && styles.belowRows}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.cream,
  },
  summary: { flex: 1 },
  addHeading: { marginRight: -theme.space.md },
  belowRows: { marginTop: theme.space.md },
})
