import { useEffect } from 'react'

import { useAccount } from '../context/AccountContext'
import useRefreshOnFocus from './useRefreshOnFocus'
import useRemote from './useRemote'

/** Someone's profile and the user's `standing` with them. `person` is null until both are known. Call it in an observer. */
export default function useProfile(id) {
  const { friends, sync } = useAccount()
  const { data, failure, reload } = useRemote(`/users/${encodeURIComponent(id)}`)
  const standing = friends.standingWith({ id })
  useRefreshOnFocus(friends.refresh)
  useRefreshOnFocus(sync.refresh)

  // Whether the plan shows was asked before the two were friends.
  const isOutdated = standing === 'friend' && data !== null && data.connection?.status !== 'accepted'
  useEffect(() => {
    if (!isOutdated) return
    reload()
    friends.refresh()
  }, [friends, isOutdated, reload])

  return {
    person: friends.connections && !isOutdated ? data : null,
    standing,
    failure: failure ?? friends.failure,
    reload: () => Promise.all([reload(), friends.refresh()]),
  }
}
