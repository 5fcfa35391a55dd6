import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { countOf } from '../../../domain/text'
import CollectionNameSheet from '../../components/collection/CollectionNameSheet'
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

export default observer(function Collection({ route: { params } }) {
  const { collections } = useAccount()
  const collection = collections.find(params.id)
  const [openSheet, setOpenSheet] = useState(null)
  useLeaveWhenGone(collection !== null)

  if (!collection) {
    return (
      <Screen title='Collection' wayOut='back'>
        <WhenLoaded>
          <EmptyState icon='bookshelf' title='No such collection' message='It may have been deleted.' />
        </WhenLoaded>
      </Screen>
    )
  }

  const { id, name, recipes } = collection
  const closeSheet = () => setOpenSheet(null)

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
        <RecipeList
          recipes={recipes}
          ListHeaderComponent={
            recipes.length > 1 ? (
              <SectionTitle style={styles.count}>
                {countOf(recipes.length, 'recipe')}, most recommended first
              </SectionTitle>
            ) : null
          }
          empty={
            <EmptyState
              icon='bookshelf'
              title='Nothing here yet'
              message='Open any recipe and tap Add to collection.'
            />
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
  count: { paddingTop: theme.space.gutter },
})
