import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useRemote from '../../hooks/useRemote'
import { theme } from '../../style/theme'
import EmptyState from '../core/EmptyState'
import FailureNotice from '../core/FailureNotice'
import LongList from '../core/LongList'
import SectionTitle from '../core/SectionTitle'
import Spinner from '../core/Spinner'
import AddRecipeButtons from '../recipe/AddRecipeButtons'
import NoMatches from '../recipe/NoMatches'
import PickRow from './PickRow'

const NO_RECIPES = (
  <EmptyState icon='calendar-plus' title='No recipes to plan yet' message='Save or write one, and it will be here.'>
    <AddRecipeButtons />
  </EmptyState>
)

const typeOf = item => (item.heading ? 'heading' : 'recipe')

const section = (heading, recipes) => (recipes.length > 0 ? [{ id: heading, heading }, ...recipes] : [])

/** The user's own recipes, which follow every key, then friends', which come from the server for `pausedQuery`. */
export default observer(function PickList({ query, pausedQuery, onPick }) {
  const { recipes } = useAccount()
  const friends = useRemote('/friends/recipes', { q: pausedQuery })
  const list = useRef(null)
  useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [query])

  const isAsking = query !== pausedQuery || friends.isLoading
  const mine = recipes.search(query)
  const theirs = isAsking ? [] : (friends.data?.items ?? [])
  const items = [
    ...section(
      'Favourites',
      mine.filter(recipe => recipe.favourite),
    ),
    ...section(
      'Your recipes',
      mine.filter(recipe => !recipe.favourite),
    ),
    ...section(
      'From your friends',
      theirs.filter(recipe => !recipes.mine(recipe)),
    ),
  ]

  const renderItem = ({ item }) =>
    item.heading ? (
      <SectionTitle style={styles.heading}>{item.heading}</SectionTitle>
    ) : (
      <PickRow recipe={item} onPick={onPick} />
    )
  const nothing = query ? <NoMatches query={query} /> : NO_RECIPES

  return (
    <LongList
      ref={list}
      data={items}
      renderItem={renderItem}
      getItemType={typeOf}
      ListEmptyComponent={isAsking ? null : nothing}
      ListFooterComponent={
        isAsking ? <Spinner /> : <FailureNotice failure={friends.failure} onRetry={friends.reload} />
      }
    />
  )
})

const styles = StyleSheet.create({
  heading: { paddingTop: theme.space.md, paddingBottom: theme.space.sm },
})
