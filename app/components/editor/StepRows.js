import { entriesOf } from '../../store/draft/rows'
import { readStepRows } from '../../store/draft/stepRows'
import StepText from '../recipe/StepText'
import EditableRows from './EditableRows'
import GrowingField from './GrowingField'
import NewRowsField from './NewRowsField'

function StepSummary({ row, number }) {
  return <StepText number={number} text={row.text || '(empty)'} />
}

function StepFields({ row, errors, onChange }) {
  return (
    <GrowingField label='Step' value={row.text} error={errors['']} onChangeText={text => onChange({ ...row, text })} />
  )
}

export default function StepRows({ form, faultRef }) {
  return (
    <EditableRows
      form={form}
      name='steps'
      title='Steps'
      entries={entriesOf(form.values.steps)}
      Summary={StepSummary}
      Fields={StepFields}
      faultRef={faultRef}
    >
      <NewRowsField
        form={form}
        list='steps'
        box='newSteps'
        readRows={readStepRows}
        label='New step'
        addLabel='Add step'
        placeholder={form.values.steps.length > 0 ? 'And then…' : 'e.g. Heat the oven'}
      />
    </EditableRows>
  )
}
