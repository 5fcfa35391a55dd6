import Notice from './Notice'

/** Why a save or a refresh failed, above content that stays usable. */
export default function FailureNotice({ failure, message, onRetry, style }) {
  if (!failure) return null

  const canRetry = !failure.isRefusal && failure.status !== 401
  return (
    <Notice
      isProblem
      icon={failure.isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={failure.message}
      message={message}
      action={canRetry && { label: 'Retry', onPress: onRetry }}
      style={style}
    />
  )
}
