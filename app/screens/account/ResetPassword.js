import { newPasswordInput } from '../../../domain/schemas/account'
import PasswordField from '../../components/account/PasswordField'
import WelcomeFrame from '../../components/account/WelcomeFrame'
import Button from '../../components/core/Button'
import FailureNotice from '../../components/core/FailureNotice'
import Text from '../../components/core/Text'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'

/** Opened by the link in the reset mail, whether or not anyone is signed in. */
export default function ResetPassword({ navigation, route }) {
  const { session, toasts } = useApp()
  const form = useForm({
    initial: { password: '' },
    schema: newPasswordInput,
    async onSubmit({ password }) {
      await session.chooseNewPassword({ token: route.params?.token ?? '', password })
      toasts.show({ message: 'Your new password is saved' })
    },
  })

  return (
    <WelcomeFrame title='Choose a new password'>
      <Text color='olive'>This signs you in here, and out on every other device.</Text>
      <PasswordField isNew label='New password' {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      {form.failure?.code === 'link_expired' ? (
        <Button title='Ask for a new link' onPress={() => navigation.popTo('ForgotPassword')} />
      ) : (
        <Button title='Save password' isBusy={form.isBusy} onPress={form.submit} />
      )}
      <Button title='Cancel' kind='plain' onPress={() => navigation.goBack()} />
    </WelcomeFrame>
  )
}
