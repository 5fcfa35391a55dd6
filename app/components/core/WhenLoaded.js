import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import Pending from './Pending'

/** Wraps a screen's view of the cached data: holds it back until the first sync, and refreshes it on focus. */
export default observer(function WhenLoaded({ children }) {
  const { sync } = useAccount()
  useRefreshOnFocus(sync.refresh)

  return sync.hasLoaded ? children : <Pending failure={sync.failure} onRetry={sync.refresh} />
})
