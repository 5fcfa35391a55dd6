import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useRecipeActions from '../../hooks/useRecipeActions'
import IconButton from '../core/IconButton'

export default observer(function HeartButton({ recipe, ...props }) {
  const { recipes } = useAccount()
  const { toggleFavourite } = useRecipeActions()
  const isFavourite = recipes.mine(recipe)?.favourite

  return (
    <IconButton
      changesWhenTapped
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      color={isFavourite ? 'heart' : 'olive'}
      onPress={() => toggleFavourite(recipe)}
      {...props}
    />
  )
})
