import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import Button from '../core/Button'

export default function InviteButton() {
  const { invites } = useAccount().friends
  const { attempt, isBusy } = useAttempt()

  return <Button title='Invite a friend' icon='qrcode' isBusy={isBusy} onPress={() => attempt(invites.show)} />
}
