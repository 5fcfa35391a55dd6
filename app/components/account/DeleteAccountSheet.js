import { deleteAccountInput } from '../../../domain/schemas/account'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'
import SheetInput from '../../platform/SheetInput'
import ConfirmSheet from '../core/ConfirmSheet'
import FailureNotice from '../core/FailureNotice'
import PasswordField from './PasswordField'

export default function DeleteAccountSheet({ onClose }) {
  const { session, toasts } = useApp()
  const form = useForm({
    initial: { password: '' },
    schema: deleteAccountInput,
    async onSubmit(input) {
      await session.deleteAccount(input)
      toasts.show({ message: 'Your account is deleted' })
    },
  })

  return (
    <ConfirmSheet
      title='Delete your account?'
      message='Your recipes, collections, plans, lists and friendships go for good. Copies that friends saved stay theirs.'
      confirmLabel='Delete for good'
      isBusy={form.isBusy}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <PasswordField Input={SheetInput} {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
    </ConfirmSheet>
  )
}
