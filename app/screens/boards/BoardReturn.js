import { useEffect, useState } from 'react'

import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Spinner from '../../components/core/Spinner'
import { useAccount } from '../../context/AccountContext'
import useBoardSignIn from '../../hooks/useBoardSignIn'

const NOT_APPROVED = 'Access was not given on Pinterest, so nothing has changed.'

/** Where the pin-board service's sign-in ends. A `code` and a `state` come with it only if the user approved. */
export default function BoardReturn({ navigation, route }) {
  const { code, state } = route.params ?? {}
  const { boards } = useAccount()
  const { signIn, isBusy } = useBoardSignIn()
  const [failed, setFailed] = useState({})

  useEffect(() => {
    if (!code) return
    boards.connect({ code, state }).then(
      () => navigation.isFocused() && navigation.popTo('Boards'),
      ({ message }) => setFailed({ code, message }),
    )
  }, [boards, code, navigation, state])

  return (
    <Screen title='Pin boards' wayOut='back'>
      <ScrollBody>
        {code && failed.code !== code ? (
          <Spinner message='Connecting to Pinterest…' />
        ) : (
          <EmptyState icon='pin-off-outline' title="Couldn't connect" message={code ? failed.message : NOT_APPROVED}>
            <Button title='Try again' isBusy={isBusy} onPress={signIn} />
            <Button title='Back to pin boards' kind='cream' onPress={() => navigation.popTo('Boards')} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  )
}
