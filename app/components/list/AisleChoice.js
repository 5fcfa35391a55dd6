import { StyleSheet, View } from 'react-native'

import { capitalised } from '../../../domain/text'
import { CATEGORIES } from '../../../domain/vocabulary'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { AISLE_ICONS } from './aisleIcons'

function Tile({ aisle, isChosen, onPress }) {
  return (
    <View style={styles.cell}>
      <Touchable
        role='radio'
        aria-checked={isChosen}
        onPress={onPress}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        <Icon name={AISLE_ICONS[aisle]} color={isChosen ? 'white' : 'olive'} size={24} />
        <Text variant='label' color={isChosen ? 'white' : 'ink'} maxFontSizeMultiplier={1.3}>
          {capitalised(aisle)}
        </Text>
      </Touchable>
    </View>
  )
}

export default function AisleChoice({ chosen, onChange }) {
  return (
    <View role='radiogroup' aria-label='Aisle' style={styles.tiles}>
      {CATEGORIES.map(aisle => (
        <Tile key={aisle} aisle={aisle} isChosen={aisle === chosen} onPress={() => onChange(aisle)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.xs },
  cell: { width: '25%', padding: theme.space.xs },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: theme.space.sm,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.control,
  },
  chosen: { backgroundColor: theme.colors.olive },
})
