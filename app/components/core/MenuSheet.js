import { View } from 'react-native'

import MenuRow from './MenuRow'
import Sheet from './Sheet'

/** `choices` are MenuRow's props; falsy ones are left out. Choosing one closes the sheet first. */
export default function MenuSheet({ title, choices, onClose }) {
  function choose(onPress) {
    onClose()
    onPress()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {choices.filter(Boolean).map(choice => (
          <MenuRow key={choice.label} {...choice} onPress={() => choose(choice.onPress)} />
        ))}
      </View>
    </Sheet>
  )
}
