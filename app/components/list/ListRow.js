import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { isBought } from '../../../domain/list/tickState'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipePicture from '../recipe/RecipePicture'
import wordingOf from './wordingOf'

/** Nearly all of the row ticks it. The picture opens its recipe or, where it has several, the choice of them. */
export default observer(function ListRow({ row, onOpen }) {
  const { list } = useAccount()
  const navigation = useNavigation()
  const sources = list.sourcesOf(row)
  const { before, after, line, shortfall } = wordingOf(row)
  const isDone = isBought(row)
  const color = isDone ? 'olive' : 'ink'
  const titles = sources.map(recipe => recipe.title).join(', ')

  const openSources = () =>
    sources.length === 1 ? navigation.navigate('Recipe', list.linkTo(sources[0], row.weekStart)) : onOpen()

  return (
    <View testID={`${row.category}-row`} style={styles.row}>
      <Touchable
        role='checkbox'
        aria-checked={row.checked}
        aria-label={shortfall ? `${line}, ${shortfall}` : line}
        onPress={() => list.toggle(row)}
        style={styles.tick}
      >
        <Icon
          name={isDone ? 'check-circle' : row.checked ? 'check-circle-outline' : 'circle-outline'}
          color={row.checked ? 'brick' : 'outline'}
          size={26}
        />
        <View style={styles.words}>
          <Text color={color} style={isDone && styles.bought}>
            <Text color={color} bold>
              {before}
            </Text>
            {row.name}
            <Text color={color} bold>
              {after}
            </Text>
          </Text>
          {shortfall && (
            <Text variant='label' color='brick'>
              {shortfall}
            </Text>
          )}
          {sources.length > 0 && (
            <Text variant='small' color='olive' numberOfLines={Math.min(sources.length, 2)}>
              {titles}
            </Text>
          )}
        </View>
      </Touchable>
      {sources.length > 0 && (
        <Touchable role='link' aria-label={`Open ${titles}`} onPress={openSources} style={styles.sources}>
          {sources.slice(0, 2).map((recipe, index) => (
            <RecipePicture
              key={index}
              recipe={recipe}
              size={30}
              style={[styles.picture, index > 0 && styles.overlapping]}
            />
          ))}
        </Touchable>
      )}
      <IconButton
        icon='dots-vertical'
        label={`More for ${row.name}`}
        color='olive'
        size={20}
        onPress={onOpen}
        style={styles.more}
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
  sources: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', marginLeft: theme.space.xs },
  more: { marginRight: -theme.space.md },
  picture: { borderRadius: theme.radius.round, borderWidth: 1, borderColor: theme.colors.page },
  overlapping: { marginLeft: -theme.space.gutter },
})
