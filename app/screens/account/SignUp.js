import { signUpInput } from '../../../domain/schemas/account'
import DisplayNameField from '../../components/account/DisplayNameField'
import EmailField from '../../components/account/EmailField'
import PasswordField from '../../components/account/PasswordField'
import WelcomeFrame from '../../components/account/WelcomeFrame'
import Button from '../../components/core/Button'
import FailureNotice from '../../components/core/FailureNotice'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'
import useNextField from '../../hooks/useNextField'

export default function SignUp({ navigation }) {
  const { session } = useApp()
  const form = useForm({
    initial: { displayName: '', email: session.typedEmail, password: '' },
    schema: signUpInput,
    onSubmit: session.signUp,
  })
  const [toEmail, email] = useNextField()
  const [toPassword, password] = useNextField()

  function goToSignIn() {
    session.keepTypedEmail(form.values.email)
    navigation.popTo('SignIn')
  }

  return (
    <WelcomeFrame title='Create an account'>
      <DisplayNameField {...toEmail} {...form.field('displayName')} />
      <EmailField {...email} {...toPassword} {...form.field('email')} />
      <PasswordField isNew {...password} {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      <Button title='Sign up' isBusy={form.isBusy} onPress={form.submit} />
      <Button title='I already have an account' kind='plain' onPress={goToSignIn} />
    </WelcomeFrame>
  )
}
