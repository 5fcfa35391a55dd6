import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useAccount } from '../../context/AccountContext'
import useFriendActions from '../../hooks/useFriendActions'
import ConfirmSheet from '../core/ConfirmSheet'
import IconButton from '../core/IconButton'
import MenuSheet from '../core/MenuSheet'
import ReportSheet from './ReportSheet'

/** Remove, block and report. */
export default observer(function PersonMenu({ person, onBlocked }) {
  const { friends } = useAccount()
  const { isBusy, remove, block } = useFriendActions(person)
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  const name = person.displayName
  const isFriend = friends.standingWith(person) === 'friend'

  const blockNow = () =>
    block(() => {
      close()
      onBlocked?.()
    })

  const choices = [
    isFriend && { icon: 'account-minus-outline', label: 'Remove friend', onPress: () => setSheet('remove') },
    {
      icon: 'cancel',
      label: 'Block',
      detail: "You won't find each other, and no request or invite gets through",
      onPress: isFriend ? () => setSheet('block') : blockNow,
    },
    { icon: 'flag-outline', label: 'Report', onPress: () => setSheet('report') },
  ]

  return (
    <>
      <IconButton icon='dots-vertical' label={`More about ${name}`} color='olive' onPress={() => setSheet('menu')} />
      {sheet === 'menu' && <MenuSheet title={name} choices={choices} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message="You will no longer see each other's recipes or plans. What you saved or planned from them stays yours."
          confirmLabel='Remove'
          isBusy={isBusy}
          onConfirm={() => remove(close)}
          onClose={close}
        />
      )}
      {sheet === 'block' && (
        <ConfirmSheet
          title={`Block ${name}?`}
          message='This also removes them from your friends. They are not told, and what you saved from them stays yours.'
          confirmLabel='Block'
          isBusy={isBusy}
          onConfirm={blockNow}
          onClose={close}
        />
      )}
      {sheet === 'report' && <ReportSheet person={person} onClose={close} />}
    </>
  )
})
