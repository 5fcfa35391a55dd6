import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'

import useRefreshRecipes from '../../hooks/useRefreshRecipes'
import { theme } from '../../style/theme'
import LongList from '../core/LongList'
import SectionTitle from '../core/SectionTitle'
import RecipeRow from './RecipeRow'

const FRIENDS_HEADING = { id: 'friends', isHeading: true }
const NONE = []

// Drawing rows is most of what a key costs, and those out of sight can wait for a pause.
const IN_SIGHT_ONLY = { drawDistance: 0 }

const typeOf = item => (item.isHeading ? 'heading' : 'recipe')

function renderItem({ item }) {
  if (item.isHeading) return <SectionTitle style={styles.heading}>From your friends</SectionTitle>
  return <RecipeRow recipe={item} caption={item.owner && `from ${item.owner.displayName}`} />
}

/** The user's recipes with any `friendsRecipes` beneath. A new `query` starts again at the top. */
export default function RecipeList({ recipes, friendsRecipes = NONE, query, isTyping, empty, ...props }) {
  const refresh = useRefreshRecipes()
  const list = useRef(null)

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  return (
    <LongList
      ref={list}
      data={friendsRecipes.length > 0 ? [...recipes, FRIENDS_HEADING, ...friendsRecipes] : recipes}
      renderItem={renderItem}
      getItemType={typeOf}
      ListEmptyComponent={empty}
      onRefresh={refresh}
      {...(isTyping && IN_SIGHT_ONLY)}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: theme.space.lg },
})
