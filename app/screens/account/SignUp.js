import { signUpInput } from '../../../domain/schemas/account'
import EmailField from '../../components/account/EmailField'
import PasswordField from '../../components/account/PasswordField'
import WelcomeFrame from '../../components/account/WelcomeFrame'
import Button from '../../components/core/Button'
import FailureNotice from '../../components/core/FailureNotice'
import Field from '../../components/core/Field'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'

export default function SignUp({ navigation }) {
  const { session } = useApp()
  const form = useForm({
    initial: { displayName: '', email: '', password: '' },
    schema: signUpInput,
    onSubmit: session.signUp,
  })

  return (
    <WelcomeFrame title='Create an account'>
      <Field
        label='Display name'
        hint='Friends find you by this name'
        autoComplete='name'
        {...form.field('displayName')}
      />
      <EmailField {...form.field('email')} />
      <PasswordField isNew {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      <Button title='Sign up' isBusy={form.isBusy} onPress={form.submit} />
      <Button title='I already have an account' kind='plain' onPress={() => navigation.popTo('SignIn')} />
    </WelcomeFrame>
  )
}
