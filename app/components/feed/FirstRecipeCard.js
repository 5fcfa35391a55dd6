import { useNavigation } from '@react-navigation/native'

import PromptCard from './PromptCard'

export default function FirstRecipeCard() {
  const navigation = useNavigation()

  return (
    <PromptCard
      ground='blush'
      title='Add your first recipe'
      message='Save one from any recipe site, or write down a family favourite.'
      buttons={[
        { title: 'Paste a link', icon: 'link-variant', onPress: () => navigation.navigate('Import') },
        {
          title: 'Write a recipe',
          icon: 'pencil-outline',
          kind: 'white',
          onPress: () => navigation.navigate('RecipeEditor'),
        },
      ]}
    />
  )
}
