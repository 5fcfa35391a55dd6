import { useDeferredValue } from 'react'
import { StyleSheet } from 'react-native'

import ReconnectBanner from '../../components/boards/ReconnectBanner'
import Screen from '../../components/core/Screen'
import SearchBox from '../../components/core/SearchBox'
import WhenLoaded from '../../components/core/WhenLoaded'
import RecipeTabs from '../../components/recipe/RecipeTabs'
import useSearchText from '../../hooks/useSearchText'
import { theme } from '../../style/theme'

export default function Recipes() {
  const { box, query: pausedQuery } = useSearchText()
  // Typing never waits for the lists.
  const query = useDeferredValue(box.value.trim())

  return (
    <Screen title='Recipes'>
      <WhenLoaded>
        <ReconnectBanner style={styles.aboveTabs} />
        <SearchBox label='Search by title or ingredient' {...box} style={styles.aboveTabs} />
        <RecipeTabs query={query} pausedQuery={pausedQuery} />
      </WhenLoaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  aboveTabs: { marginHorizontal: theme.space.gutter, marginTop: theme.space.md },
})
