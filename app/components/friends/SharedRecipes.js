import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import usePages from '../../hooks/usePages'
import useSearchText from '../../hooks/useSearchText'
import { theme } from '../../style/theme'
import EmptyState from '../core/EmptyState'
import SearchBox from '../core/SearchBox'
import NoMatches from '../recipe/NoMatches'
import RecipeRow from '../recipe/RecipeRow'
import PagedList from './PagedList'

/** A friend's recipes, searchable. `filter` narrows them to favourites or a collection; `empty` is EmptyState's props. */
export default observer(function SharedRecipes({ personId, filter, searchLabel, empty }) {
  const { query, box } = useSearchText()
  const pages = usePages(`/users/${personId}/recipes`, { ...filter, q: query })
  const hasNothing = pages.items?.length === 0 && pages.shownParams.q === ''

  return (
    <>
      {!hasNothing && <SearchBox label={searchLabel} {...box} style={styles.search} />}
      <PagedList
        pages={pages}
        renderItem={({ item }) => <RecipeRow recipe={item} />}
        empty={query ? <NoMatches query={query} /> : <EmptyState {...empty} />}
      />
    </>
  )
})

const styles = StyleSheet.create({
  search: { marginHorizontal: theme.space.gutter, marginTop: theme.space.md, marginBottom: theme.space.xs },
})
