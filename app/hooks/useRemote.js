import { useCallback, useRef, useState } from 'react'

import RequestFailure from '../api/RequestFailure'
import { useApp } from '../context/AppContext'
import useRefreshOnFocus from './useRefreshOnFocus'

/**
 * An uncached GET that is refreshed on focus: `{data, failure, isLoading, reload}`. A null path fetches nothing. Only
 * the latest call's reply counts. A refusal drops the data, since it means that the user may no longer see it.
 */
export default function useRemote(path, params = {}) {
  const { session, client: signedOutClient } = useApp()
  const client = session.account?.client ?? signedOutClient
  const request = JSON.stringify([path, params])
  const [result, setResult] = useState({ request: null })
  const latestCall = useRef(0)

  const reload = useCallback(async () => {
    const call = ++latestCall.current
    const [path, params] = JSON.parse(request)
    if (path === null) return

    try {
      const data = await client.get(path, params)
      if (call === latestCall.current) setResult({ request, data })
    } catch (failure) {
      if (!(failure instanceof RequestFailure)) throw failure
      if (call !== latestCall.current) return
      setResult(last => ({ request, failure, data: last.request === request && !failure.isRefusal ? last.data : null }))
    }
  }, [client, request])

  useRefreshOnFocus(reload)

  const { data = null, failure = null } = result.request === request ? result : {}
  return { data, failure, isLoading: path !== null && result.request !== request, reload }
}
