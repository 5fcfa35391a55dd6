import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import Button from '../core/Button'
import ConfirmSheet from '../core/ConfirmSheet'

/** Signing out wipes this device's copy, so it asks first while that holds anything the server lacks. */
export default observer(function SignOutButton() {
  const { session } = useApp()
  const { sync, drafts } = useAccount()
  const unsentCount = sync.unsentCount + drafts.routes.length
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <Button title='Sign out' kind='olive' onPress={() => (unsentCount > 0 ? setIsAsking(true) : session.signOut())} />
      {isAsking && (
        <ConfirmSheet
          title='Sign out?'
          message={
            unsentCount > 0
              ? `${countOf(unsentCount, 'change')} from this device did not reach the server yet, and would be lost.`
              : 'All your changes have now reached the server.'
          }
          confirmLabel='Sign out anyway'
          onConfirm={session.signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
})
