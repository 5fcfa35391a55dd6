import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import FeedingBoards from '../../components/boards/FeedingBoards'
import CollectionNameSheet from '../../components/collection/CollectionNameSheet'
import NoSuchCollection from '../../components/collection/NoSuchCollection'
import Button from '../../components/core/Button'
import ConfirmSheet from '../../components/core/ConfirmSheet'
import EmptyState from '../../components/core/EmptyState'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import SectionTitle from '../../components/core/SectionTitle'
import WhenLoaded from '../../components/core/WhenLoaded'
import RecipeList from '../../components/recipe/RecipeList'
import { useAccount } from '../../context/AccountContext'
import useLeaveWhenGone from '../../hooks/useLeaveWhenGone'
import { theme } from '../../style/theme'

export default observer(function Collection({ navigation, route: { params } }) {
  const { collections } = useAccount()
  const collection = collections.find(params.id)
  const [openSheet, setOpenSheet] = useState(null)
  useLeaveWhenGone(collection !== null)

  if (!collection) return <NoSuchCollection />

  const { id, name, recipes } = collection
  const closeSheet = () => setOpenSheet(null)
  const addRecipes = {
    title: 'Add recipes',
    icon: 'plus',
    onPress: () => navigation.navigate('CollectionPicker', { id }),
  }
  const header = (
    <View style={styles.header}>
      <Button {...addRecipes} kind='cream' />
      {recipes.length > 1 && <SectionTitle>{countOf(recipes.length, 'recipe')}, most recommended first</SectionTitle>}
    </View>
  )

  return (
    <Screen
      title={name}
      wayOut='back'
      actions={
        <>
          <IconButton icon='pencil-outline' label='Rename collection' onPress={() => setOpenSheet('rename')} />
          <IconButton icon='trash-can-outline' label='Delete collection' onPress={() => setOpenSheet('delete')} />
        </>
      }
    >
      <WhenLoaded>
        <FeedingBoards collectionId={id} />
        <RecipeList
          recipes={recipes}
          ListHeaderComponent={recipes.length > 0 ? header : null}
          empty={
            <EmptyState
              icon='bookshelf'
              title='Nothing here yet'
              message='Pick from your recipes, or tap Add to collection on any recipe.'
            >
              <Button {...addRecipes} />
            </EmptyState>
          }
        />
      </WhenLoaded>
      {openSheet === 'rename' && (
        <CollectionNameSheet name={name} onNamed={newName => collections.rename(id, newName)} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message='Its recipes stay in your recipes.'
          confirmLabel='Delete'
          onConfirm={() => collections.delete(id)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  header: { gap: theme.space.gutter, paddingTop: theme.space.md },
})
