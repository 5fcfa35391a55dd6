import Field from '../core/Field'

export default function EmailField(props) {
  return (
    <Field label='E-mail' inputMode='email' autoComplete='email' autoCapitalize='none' autoCorrect={false} {...props} />
  )
}
