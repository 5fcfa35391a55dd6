import GrowingInput from '../../platform/GrowingInput'
import Field from '../core/Field'

/** A Field that wraps its text, and keeps the line breaks of what is pasted into it. */
export default function GrowingField(props) {
  return <Field multiline Input={GrowingInput} {...props} />
}
