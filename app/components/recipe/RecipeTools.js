import { useNavigation } from '@react-navigation/native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { shareLink } from '../../platform/share'
import IconButton from '../core/IconButton'
import HeartButton from './HeartButton'

/** The buttons in a recipe's header: favourite, share and, on the user's own, edit. */
export default function RecipeTools({ recipe, isMine }) {
  const { client } = useAccount()
  const { toasts } = useApp()
  const navigation = useNavigation()

  async function share() {
    const url = recipe.sourceUrl ?? `${client.serverUrl}/app/recipes/${recipe.id}`
    if ((await shareLink({ url, title: recipe.title })) !== 'copied') return

    const whose = isMine ? 'your' : `${recipe.owner.displayName}'s`
    const message = recipe.sourceUrl ? 'Link copied' : `Link copied. It opens for ${whose} friends.`
    toasts.show({ icon: 'link-variant', message })
  }

  return (
    <>
      <HeartButton recipe={recipe} />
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
}
