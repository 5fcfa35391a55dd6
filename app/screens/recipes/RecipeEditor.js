import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import WhenLoaded from '../../components/core/WhenLoaded'
import EditRecipe from '../../components/editor/EditRecipe'
import NewRecipe from '../../components/editor/NewRecipe'
import { useAccount } from '../../context/AccountContext'
import { draftOf } from '../../store/draft/recipeDraft'

export default observer(function RecipeEditor({ route: { params: { id } = {} } }) {
  const stored = useAccount().recipes.byId.get(id)
  // The recipe as it was when editing began: a sync must not take the form away.
  const [recipe, setRecipe] = useState(stored)
  if (stored && !recipe) setRecipe(stored)

  if (!id) return <NewRecipe title='New recipe' sourceKind='manual' makeDraft={draftOf} />
  if (recipe) return <EditRecipe recipe={recipe} />
  return (
    <Screen title='Edit recipe' wayOut='close'>
      <WhenLoaded>
        <EmptyState icon='lock-outline' title='Not one of your recipes' message='Only your own can be edited.' />
      </WhenLoaded>
    </Screen>
  )
})
