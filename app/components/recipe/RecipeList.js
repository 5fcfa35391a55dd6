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

/** The user's recipes as a list that can be pulled to refresh, with any of `friendsRecipes` beneath. */
export default function RecipeList({ recipes, friendsRecipes = NONE, empty, ...props }) {
  const { sync, boards } = useAccount()

  return (
    <LongList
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
