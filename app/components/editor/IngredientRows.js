import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { isDoubtful } from '../../../domain/ingredients/parseLine'
import {
  ingredientEntriesOf,
  ingredientIn,
  readIngredientRows,
  withLine,
  withParts,
  withQuantity,
} from '../../store/draft/ingredientRows'
import { onOneLine } from '../../store/draft/rows'
import { theme } from '../../style/theme'
import Field from '../core/Field'
import Icon from '../core/Icon'
import Text from '../core/Text'
import IngredientText from '../recipe/IngredientText'
import EditableRows from './EditableRows'
import FieldPair from './FieldPair'
import GrowingField from './GrowingField'
import NewRowsField from './NewRowsField'

// Memoised, or every key typed anywhere in the form would read every line again.
const IngredientSummary = memo(function IngredientSummary({ row }) {
  const ingredient = ingredientIn(row)
  if (!row.text.trim())
    return <Text color='olive'>{`${row.quantityText} ${row.parts.unit ?? ''} (no name)`.trim()}</Text>

  return (
    <>
      <IngredientText ingredient={ingredient} />
      {isDoubtful(ingredient) && (
        <View style={styles.doubt}>
          <Icon name='alert-circle-outline' color='brick' size={14} />
          <Text variant='small' color='brick' style={styles.doubtWords}>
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
    onChangeText: text => onChange(withParts(row, { [name]: onOneLine(text) })),
  })

  return (
    <>
      <GrowingField
        label='Whole line'
        autoCapitalize='none'
        value={row.text}
        error={errors.rawText}
        onChangeText={text => onChange(withLine(row, onOneLine(text)))}
      />
      <FieldPair>
        <Field
          label='Quantity'
          keyboardType='numbers-and-punctuation'
          value={row.quantityText}
          error={errors.quantity ?? errors.quantityMax}
          onChangeText={text => onChange(withQuantity(row, text))}
        />
        <Field label='Unit' {...part('unit')} />
      </FieldPair>
      <GrowingField label='Name' {...part('name')} />
      <GrowingField label='Note' placeholder='e.g. chopped' {...part('note')} />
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
  doubtWords: { flex: 1 },
})
