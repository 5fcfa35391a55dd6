import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import Button from '../core/Button'

export default function SyncBoardsButton(props) {
  const { boards } = useAccount()
  const { attempt, isBusy } = useAttempt()

  return <Button title='Sync now' icon='sync' isBusy={isBusy} onPress={() => attempt(boards.syncNow)} {...props} />
}
