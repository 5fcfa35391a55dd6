import { useState } from 'react'

import { resetRequestInput } from '../../../domain/schemas/account'
import EmailField from '../../components/account/EmailField'
import WelcomeFrame from '../../components/account/WelcomeFrame'
import Button from '../../components/core/Button'
import FailureNotice from '../../components/core/FailureNotice'
import Text from '../../components/core/Text'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'

export default function ForgotPassword({ navigation }) {
  const { client, session } = useApp()
  const [sentTo, setSentTo] = useState(null)
  const form = useForm({
    initial: { email: session.typedEmail },
    schema: resetRequestInput,
    async onSubmit({ email }) {
      await client.post('/auth/reset', { email })
      setSentTo(email)
    },
  })

  return (
    <WelcomeFrame title={sentTo ? 'Check your mail' : 'Reset your password'}>
      {sentTo ? (
        <>
          <Text role='status' color='olive'>
            If {sentTo} has an account, a link is on its way. It works once, within an hour.
          </Text>
          <Button title='Ask again' kind='white' onPress={() => setSentTo(null)} />
        </>
      ) : (
        <>
          <EmailField enterKeyHint='send' {...form.field('email')} onSubmitEditing={form.submit} />
          <FailureNotice failure={form.failure} onRetry={form.submit} />
          <Button title='Send me a link' isBusy={form.isBusy} onPress={form.submit} />
        </>
      )}
      <Button title='Back' kind='plain' onPress={() => navigation.goBack()} />
    </WelcomeFrame>
  )
}
