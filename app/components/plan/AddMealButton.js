import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { capitalised } from '../../../domain/text'
import { formatDate } from '../../../domain/weeks'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** Opens the slot picker. An empty slot that is still to come is drawn as a gap, and a dinner's stands out. */
export default function AddMealButton({ date, meal, isGap, hideName }) {
  const navigation = useNavigation()
  const isInviting = isGap && meal === 'dinner'
  const color = isInviting ? 'brick' : 'olive'

  return (
    <Touchable
      aria-label={`Add ${meal} on ${formatDate(date, 'dddd')}`}
      onPress={() => navigation.navigate('SlotPicker', { date, meal })}
      style={[styles.button, isGap && styles.gap, isInviting && styles.inviting]}
    >
      <Icon name='plus' color={color} size={hideName ? 18 : 14} />
      {!hideName && (
        <Text variant='small' color={color} bold={isInviting} maxFontSizeMultiplier={1.4}>
          {capitalised(meal)}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: 'transparent',
    borderRadius: theme.radius.surface,
  },
  gap: { borderColor: theme.colors.divider },
  inviting: { borderColor: theme.colors.terracotta },
})
