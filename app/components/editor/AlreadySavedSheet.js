import { useNavigation } from '@react-navigation/native'

import MenuSheet from '../core/MenuSheet'

/** The recipe being saved has the same source as one that is `saved`. None of the choices drops what was typed. */
export default function AlreadySavedSheet({ saved, onSubmit, onClose }) {
  const navigation = useNavigation()
  const choices = [
    {
      icon: 'book-open-page-variant-outline',
      label: 'Look at the saved recipe',
      detail: saved.title,
      onPress: () => navigation.navigate('Recipe', { id: saved.id }),
    },
    {
      icon: 'content-copy',
      label: 'Keep both',
      detail: 'This one is saved without the address',
      onPress: () => onSubmit({ dropsSource: true }),
    },
    {
      icon: 'swap-horizontal',
      label: 'Replace it with this one',
      detail: 'Its planned meals and collections stay',
      onPress: () => onSubmit({ replaces: saved }),
    },
  ]

  return <MenuSheet title='You already saved this page' choices={choices} onClose={onClose} />
}
