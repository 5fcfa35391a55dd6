import { StyleSheet, View } from 'react-native'

import { LIMITS } from '../../../domain/limits'
import { countOf } from '../../../domain/text'
import { theme } from '../../style/theme'
import IconButton from './IconButton'
import Text from './Text'

export default function ServingsStepper({ servings, onChange, style }) {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon='minus'
        label='Fewer servings'
        color='brick'
        disabled={servings <= LIMITS.servings.min}
        onPress={() => onChange(servings - 1)}
      />
      <Text aria-live='polite' variant='label' centred style={styles.count}>
        {countOf(servings, 'serving')}
      </Text>
      <IconButton
        icon='plus'
        label='More servings'
        color='brick'
        disabled={servings >= LIMITS.servings.max}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.control,
  },
  count: { minWidth: 76 },
})
