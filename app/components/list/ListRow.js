import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { isBought } from '../../../domain/list/tickState'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import Amount from '../core/Amount'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RowLinks from './RowLinks'
import wordingOf from './wordingOf'

/** Nearly all of the row ticks it. `onOpen(id)` opens its sheet. */
export default observer(function ListRow({ row, onOpen }) {
  const { list } = useAccount()
  const { toggle } = useListActions()
  const sources = list.sourcesOf(row)
  const { before, after, line, shortfall } = wordingOf(row)
  const isDone = isBought(row)
  const color = isDone ? 'olive' : 'ink'
  const titles = sources.map(recipe => recipe.title).join(', ')

  return (
    <View testID={`${row.category}-row`} style={styles.row}>
      <Touchable
        role='checkbox'
        aria-checked={row.checked}
        aria-label={shortfall ? `${line}, ${shortfall}` : line}
        onPress={() => toggle(row)}
        style={styles.tick}
      >
        <Icon
          name={isDone ? 'check-circle' : row.checked ? 'check-circle-outline' : 'circle-outline'}
          color={row.checked ? 'brick' : 'outline'}
          size={26}
        />
        <View style={styles.words}>
          <Text color={color} style={isDone && styles.bought}>
            <Amount color={color}>{before}</Amount>
            {row.name}
            <Amount color={color}>{after}</Amount>
          </Text>
          {shortfall && (
            <Text variant='label' color='brick'>
              {shortfall}
            </Text>
          )}
          {sources.length > 0 && (
            <Text variant='small' color='olive' numberOfLines={Math.min(sources.length + Number(row.manual), 2)}>
              {row.manual ? `Added by you · ${titles}` : titles}
            </Text>
          )}
        </View>
      </Touchable>
      <RowLinks
        id={row.id}
        name={row.name}
        weekStart={row.weekStart}
        first={sources[0]}
        second={sources[1]}
        titles={titles}
        onOpen={onOpen}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.cream,
  },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.md, minHeight: 52, paddingVertical: 6 },
  words: { flex: 1 },
  bought: { textDecorationLine: 'line-through' },
})
