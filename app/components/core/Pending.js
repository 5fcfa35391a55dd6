import useAttempt from '../../hooks/useAttempt'
import Button from './Button'
import EmptyState from './EmptyState'
import Spinner from './Spinner'

/** Stands in for content that has not arrived: a spinner, or why it did not come. */
export default function Pending({ failure, onRetry }) {
  const { attempt, isBusy } = useAttempt()
  if (!failure) return <Spinner />
  if (failure.isRefusal) return <EmptyState icon='lock-outline' title='Not available' message={failure.message} />

  return (
    <EmptyState
      icon={failure.isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={failure.message}
      message={
        failure.isOffline ? 'This needs a connection. It will load when you are back.' : 'Nothing of yours is lost.'
      }
    >
      <Button title='Retry' kind='olive' isBusy={isBusy} onPress={() => attempt(onRetry)} />
    </EmptyState>
  )
}
