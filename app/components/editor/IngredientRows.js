import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { isDoubtful } from '../../../domain/ingredients/parseLine'
import {
  ingredientEntriesOf,
  readIngredientRows,
  withLine,
  withParts,
  withQuantity,
} from '../../store/draft/ingredientRows'
import { theme } from '../../style/theme'
import Field from '../core/Field'
import Icon from '../core/Icon'
import Text from '../core/Text'
import IngredientText from '../recipe/IngredientText'
import EditableRows from './EditableRows'
import GrowingField from './GrowingField'
import NewRowsField from './NewRowsField'

// Memoised, or every key typed anywhere in the form would read every line again.
const IngredientSummary = memo(function IngredientSummary({ row }) {
  const ingredient = { rawText: row.text, ...row.parts }
  if (!row.text.trim())
    return <Text color='olive'>{`${row.quantityText} ${row.parts.unit ?? ''} (no name)`.trim()}</Text>

  return (
    <>
      <IngredientText ingredient={ingredient} />
      {isDoubtful(ingredient) && (
        <View style={styles.doubt}>
          <Icon name='alert-circle-outline' color='brick' size={14} />
          <Text variant='small' color='brick' style={styles.wide}>
            Check this line: it may not scale or shop as it should
          </Text>
        </View>
      )}
    </>
  )
})

function IngredientFields({ row, errors, onChange }) {
  const part = name => ({
    value: row.parts[name] ?? '',
    error: errors[name],
    autoCapitalize: 'none',
    onChangeText: text => onChange(withParts(row, { [name]: text })),
  })

  return (
    <>
      <GrowingField
        label='Whole line'
        autoCapitalize='none'
        value={row.text}
        error={errors.rawText}
        onChangeText={text => onChange(withLine(row, text.replace(/\n/g, ' ')))}
      />
      <View style={styles.pair}>
        <Field
          label='Quantity'
          keyboardType='numbers-and-punctuation'
          value={row.quantityText}
          error={errors.quantity ?? errors.quantityMax}
          onChangeText={text => onChange(withQuantity(row, text))}
          style={styles.wide}
        />
        <Field label='Unit' {...part('unit')} style={styles.wide} />
      </View>
      <View style={styles.pair}>
        <Field label='Name' {...part('name')} style={styles.wide} />
        <Field label='Note' {...part('note')} style={styles.wide} />
      </View>
    </>
  )
}

export default function IngredientRows({ form, faultRef }) {
  return (
    <EditableRows
      form={form}
      name='ingredients'
      title='Ingredients'
      entries={ingredientEntriesOf(form.values.ingredients)}
      Summary={IngredientSummary}
      Fields={IngredientFields}
      faultRef={faultRef}
    >
      <NewRowsField
        form={form}
        list='ingredients'
        box='newIngredients'
        readRows={readIngredientRows}
        label='New ingredient'
        addLabel='Add ingredient'
        placeholder='e.g. 200 g flour'
        hint='One to a line, or paste a whole list. Tap a line for its quantity, unit and name.'
        autoCapitalize='none'
      />
    </EditableRows>
  )
}

const styles = StyleSheet.create({
  doubt: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  pair: { flexDirection: 'row', gap: theme.space.sm },
  wide: { flex: 1 },
})
