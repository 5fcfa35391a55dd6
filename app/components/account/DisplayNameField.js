import Field from '../core/Field'

export default function DisplayNameField(props) {
  return (
    <Field
      label='Display name'
      hint='Friends find you by this name'
      autoComplete='name'
      autoCapitalize='words'
      autoCorrect={false}
      {...props}
    />
  )
}
