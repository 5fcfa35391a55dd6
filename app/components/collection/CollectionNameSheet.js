import { collectionInput } from '../../../domain/schemas/recipe'
import useForm from '../../hooks/useForm'
import SheetInput from '../../platform/SheetInput'
import ConfirmButtons from '../core/ConfirmButtons'
import Field from '../core/Field'
import Sheet from '../core/Sheet'

/** Asks for a new collection's name, or for another `name` for one that exists. */
export default function CollectionNameSheet({ name = '', onNamed, onClose }) {
  const form = useForm({
    initial: { name },
    schema: collectionInput,
    onSubmit(input) {
      onClose()
      onNamed(input.name)
    },
  })

  return (
    <Sheet title={name ? 'Rename collection' : 'New collection'} onClose={onClose}>
      <Field
        autoFocus
        label='Name'
        placeholder='e.g. Weeknight dinners'
        enterKeyHint='done'
        Input={SheetInput}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <ConfirmButtons label={name ? 'Rename' : 'Create'} onConfirm={form.submit} onCancel={onClose} />
    </Sheet>
  )
}
