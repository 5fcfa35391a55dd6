import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useBoardSignIn from '../../hooks/useBoardSignIn'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import Notice from '../core/Notice'

/** Shows only while the pin-board service has taken back its authorisation. */
export default observer(function ReconnectBanner({ style }) {
  const { boards } = useAccount()
  const { signIn } = useBoardSignIn()
  useRefreshOnFocus(boards.load)
  if (!boards.needsReconnecting) return null

  return (
    <Notice
      isProblem
      icon='pin-off-outline'
      title='Pinterest is no longer connected'
      message='New pins will arrive again once you reconnect.'
      action={{ label: 'Reconnect', onPress: signIn }}
      style={style}
    />
  )
})
