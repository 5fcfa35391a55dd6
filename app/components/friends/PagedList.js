import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { theme } from '../../style/theme'
import FailureNotice from '../core/FailureNotice'
import LongList from '../core/LongList'
import Pending from '../core/Pending'
import RefreshFailure from '../core/RefreshFailure'
import Spinner from '../core/Spinner'

/** A LongList over RemotePages, which fetches on as it is scrolled. `empty` shows when the server has nothing. */
export default observer(function PagedList({ pages, header, empty, ...props }) {
  const { items, failure, nextCursor } = pages
  const refresh = () => pages.refresh()
  const more = failure ? (
    <FailureNotice failure={failure} onRetry={pages.loadMore} style={styles.notice} />
  ) : (
    <Spinner />
  )

  return (
    <LongList
      data={items ?? []}
      ListHeaderComponent={
        <>
          {header}
          {items && <RefreshFailure failure={failure} onRetry={refresh} />}
        </>
      }
      ListEmptyComponent={items ? empty : <Pending failure={failure} onRetry={refresh} />}
      ListFooterComponent={nextCursor ? more : null}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh}
      {...props}
    />
  )
})

const styles = StyleSheet.create({
  notice: { marginVertical: theme.space.sm },
})
