import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useRecipeActions from '../../hooks/useRecipeActions'
import { shareLink } from '../../platform/share'
import IconButton from '../core/IconButton'

/** The buttons in a recipe's header: favourite, share and, on the user's own, edit. */
export default observer(function RecipeTools({ recipe, isMine }) {
  const { recipes, client } = useAccount()
  const { toasts } = useApp()
  const { toggleFavourite } = useRecipeActions()
  const navigation = useNavigation()
  const isFavourite = Boolean(recipes.mine(recipe)?.favourite)

  async function share() {
    const url = recipe.sourceUrl ?? `${client.serverUrl}/app/recipes/${recipe.id}`
    if ((await shareLink({ url, title: recipe.title })) !== 'copied') return

    const whose = isMine ? 'your' : `${recipe.owner.displayName}'s`
    const message = recipe.sourceUrl ? 'Link copied' : `Link copied. It opens for ${whose} friends.`
    toasts.show({ icon: 'link-variant', message })
  }

  return (
    <>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
        color={isFavourite ? 'heart' : 'ink'}
        onPress={() => toggleFavourite(recipe)}
      />
      <IconButton icon='share-variant-outline' label='Share link' onPress={share} />
      {isMine && (
        <IconButton
          icon='pencil-outline'
          label='Edit'
          onPress={() => navigation.navigate('RecipeEditor', { id: recipe.id })}
        />
      )}
    </>
  )
})
