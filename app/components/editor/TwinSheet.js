import { useNavigation } from '@react-navigation/native'

import MenuSheet from '../core/MenuSheet'

/** The recipe being saved has the same source as `twin`. None of the choices drops what was typed. */
export default function TwinSheet({ twin, onSubmit, onClose }) {
  const navigation = useNavigation()
  const choices = [
    {
      icon: 'book-open-page-variant-outline',
      label: 'Look at the saved recipe',
      detail: twin.title,
      onPress: () => navigation.navigate('Recipe', { id: twin.id }),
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
      onPress: () => onSubmit({ replaces: twin }),
    },
  ]

  return <MenuSheet title='You already saved this page' choices={choices} onClose={onClose} />
}
