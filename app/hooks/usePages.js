import { useCallback, useMemo } from 'react'

import { useAccount } from '../context/AccountContext'
import RemotePages from '../store/RemotePages'
import useRefreshOnFocus from './useRefreshOnFocus'

/** The RemotePages at a path, refreshed on focus and whenever `params` change. */
export default function usePages(path, params) {
  const { client } = useAccount()
  const pages = useMemo(() => new RemotePages({ client, path }), [client, path])
  const query = JSON.stringify(params)

  useRefreshOnFocus(useCallback(() => pages.refresh(JSON.parse(query)), [pages, query]))
  return pages
}
