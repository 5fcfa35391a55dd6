import { observer } from 'mobx-react-lite'

import { displayNameInput } from '../../../domain/schemas/account'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useAttempt from '../../hooks/useAttempt'
import useForm from '../../hooks/useForm'
import useUnsavedWork from '../../hooks/useUnsavedWork'
import Button from '../core/Button'
import FailureNotice from '../core/FailureNotice'
import DiscardSheet from '../editor/DiscardSheet'
import PhotoField from '../photo/PhotoField'
import DisplayNameField from './DisplayNameField'

/** The picture and the name that friends know the user by. */
export default observer(function ProfileSettings() {
  const { toasts } = useApp()
  const { me, settings } = useAccount()
  const { attempt } = useAttempt()
  const form = useForm({
    // Until something is typed, the field follows the account, which another device may rename.
    initial: { displayName: null },
    schema: displayNameInput,
    async onSubmit(input) {
      await settings.change(input)
      followAccount()
      toasts.show({ message: 'Your name is saved' })
    },
  })
  const name = form.values.displayName ?? me.displayName
  const isEdited = name.trim() !== me.displayName
  const unsaved = useUnsavedWork(isEdited, followAccount)

  function followAccount() {
    form.set('displayName', null)
  }

  return (
    <>
      <PhotoField
        isRound
        label='Your picture'
        url={me.avatarUrl}
        seed={me.id}
        onChange={avatarUrl => attempt(() => settings.change({ avatarUrl }))}
      />
      <DisplayNameField
        enterKeyHint='done'
        {...form.field('displayName')}
        value={name}
        onSubmitEditing={() => isEdited && form.submit()}
        accessory={
          isEdited && (
            <Button title='Save' kind='plain' aria-label='Save name' isBusy={form.isBusy} onPress={form.submit} />
          )
        }
      />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      {unsaved.isAsking && <DiscardSheet onDiscard={unsaved.discard} onClose={unsaved.stay} />}
    </>
  )
})
