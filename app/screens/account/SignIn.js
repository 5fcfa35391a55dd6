import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { signInInput } from '../../../domain/schemas/account'
import EmailField from '../../components/account/EmailField'
import PasswordField from '../../components/account/PasswordField'
import WelcomeFrame from '../../components/account/WelcomeFrame'
import Button from '../../components/core/Button'
import FailureNotice from '../../components/core/FailureNotice'
import Text from '../../components/core/Text'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'
import useNextField from '../../hooks/useNextField'

export default observer(function SignIn({ navigation }) {
  const { session } = useApp()
  const { typedEmail } = session
  const form = useForm({
    initial: { email: typedEmail, password: '' },
    schema: signInInput,
    onSubmit: session.signIn,
  })
  const [toPassword, password] = useNextField()
  const { setValues } = form
  // This screen stays beneath Sign up, which may hand back another address.
  useEffect(() => setValues(values => ({ ...values, email: typedEmail })), [setValues, typedEmail])

  function goOnTo(screen) {
    session.keepTypedEmail(form.values.email)
    navigation.navigate(screen)
  }

  return (
    <WelcomeFrame title='Sign in'>
      {session.hasExpired && <Text color='olive'>You were signed out. Any unsent changes are kept for you.</Text>}
      <EmailField {...toPassword} {...form.field('email')} />
      <PasswordField {...password} {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      <Button title='Sign in' isBusy={form.isBusy} onPress={form.submit} />
      <Button title='Create an account' kind='white' onPress={() => goOnTo('SignUp')} />
      <Button title='Forgot your password?' kind='plain' onPress={() => goOnTo('ForgotPassword')} />
    </WelcomeFrame>
  )
})
