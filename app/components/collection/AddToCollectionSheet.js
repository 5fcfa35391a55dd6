import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useRecipeActions from '../../hooks/useRecipeActions'
import MenuRow from '../core/MenuRow'
import Sheet from '../core/Sheet'
import CollectionNameSheet from './CollectionNameSheet'
import MemberMark from './MemberMark'

/** One tap puts the recipe in a collection, or takes it out of one that holds it. */
export default observer(function AddToCollectionSheet({ recipe, onClose }) {
  const { collections } = useAccount()
  const { toasts } = useApp()
  const { act } = useRecipeActions()
  const [isNaming, setIsNaming] = useState(false)
  const holding = collections.holding(recipe)
  const holds = collection => holding.includes(collection)

  const toastFor = (message, { undo }) => ({ icon: 'bookshelf', message, actions: [{ label: 'Undo', onPress: undo }] })
  const add = ({ id, name }) =>
    act(recipe, () => toastFor(`Added to ${name}`, collections.add(id ?? collections.create(name), recipe)))

  function toggle(collection) {
    onClose()
    if (!holds(collection)) return add(collection)
    toasts.show(toastFor(`Removed from ${collection.name}`, collections.remove(collection.id, recipe)))
  }

  if (isNaming) return <CollectionNameSheet onNamed={name => add({ name })} onClose={onClose} />

  return (
    <Sheet title='Add to collection' onClose={onClose}>
      <View>
        {collections.all.map(collection => (
          <MenuRow
            key={collection.id}
            role='checkbox'
            aria-checked={holds(collection)}
            aria-label={collection.name}
            label={collection.name}
            detail={countOf(collection.recipeCount, 'recipe')}
            onPress={() => toggle(collection)}
          >
            <MemberMark isMember={holds(collection)} />
          </MenuRow>
        ))}
        <MenuRow icon='plus' label='New collection' onPress={() => setIsNaming(true)} />
      </View>
    </Sheet>
  )
})
