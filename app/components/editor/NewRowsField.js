import { isWholeRecipe } from '../../store/draft/recipeDraft'
import IconButton from '../core/IconButton'
import GrowingField from './GrowingField'

/**
 * The box under the draft's list called `list`. Each finished line becomes a row, through `readRows`. Its unfinished
 * text is the draft's `box`, so that Save takes it in too.
 */
export default function NewRowsField({ form, list, box, readRows, addLabel, ...props }) {
  const typed = form.values[box]

  function add(text) {
    if (isWholeRecipe(text)) form.fillFrom(text)
    else form.set(list, [...form.values[list], ...readRows(text)])
    form.set(box, '')
  }

  return (
    <GrowingField
      hideLabel
      value={typed}
      onChangeText={text => (text.includes('\n') ? add(text) : form.set(box, text))}
      accessory={
        <IconButton icon='plus' label={addLabel} color='brick' disabled={!typed.trim()} onPress={() => add(typed)} />
      }
      {...props}
    />
  )
}
