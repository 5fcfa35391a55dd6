import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { capitalised } from '../../../domain/text'
import { formatDate } from '../../../domain/weeks'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** Opens the slot picker. `isOpenSlot` draws it as the gap that a meal would fill. */
export default function AddMealButton({ date, meal, isOpenSlot }) {
  const navigation = useNavigation()
  const color = isOpenSlot ? 'brick' : 'olive'

  return (
    <Touchable
      aria-label={`Add ${meal} on ${formatDate(date, 'dddd')}`}
      onPress={() => navigation.navigate('SlotPicker', { date, meal })}
      style={[styles.button, isOpenSlot && styles.openSlot]}
    >
      <Icon name='plus' color={color} size={isOpenSlot ? 18 : 14} />
      <Text variant={isOpenSlot ? 'label' : 'small'} color={color}>
        {capitalised(meal)}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: 6 },
  openSlot: {
    gap: theme.space.xs,
    minHeight: 48,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.colors.terracotta,
    borderRadius: theme.radius.surface,
  },
})
