import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import LongList from '../core/LongList'
import SectionTitle from '../core/SectionTitle'
import RecipeRow from './RecipeRow'

const FRIENDS_HEADING = { id: 'friends', isHeading: true }
const NONE = []

const typeOf = item => (item.isHeading ? 'heading' : 'recipe')

function renderItem({ item }) {
  if (item.isHeading) return <SectionTitle style={styles.heading}>From your friends</SectionTitle>
  return <RecipeRow recipe={item} caption={item.owner && `from ${item.owner.displayName}`} />
}

/** The user's recipes with any `friendsRecipes` beneath. A new `query` starts again at the top. */
export default function RecipeList({ recipes, friendsRecipes = NONE, query, empty, ...props }) {
  const { sync, boards } = useAccount()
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
      onRefresh={() => Promise.all([boards.sync(), sync.refresh()])}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: theme.space.lg },
})
