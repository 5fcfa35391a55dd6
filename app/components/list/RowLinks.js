import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import IconButton from '../core/IconButton'
import Touchable from '../core/Touchable'
import RecipePicture from '../recipe/RecipePicture'

/**
 * The end of a row. The picture opens its recipe or, where it has several, the row's sheet. No prop changes with a tick,
 * so a tick does not draw it again.
 */
export default observer(function RowLinks({ id, name, weekStart, first, second, titles, onOpen }) {
  const { list } = useAccount()
  const navigation = useNavigation()
  const openSources = () => (second ? onOpen(id) : navigation.navigate('Recipe', list.week(weekStart).linkTo(first)))

  return (
    <>
      {first && (
        <Touchable role='link' aria-label={`Open ${titles}`} onPress={openSources} style={styles.sources}>
          <RecipePicture recipe={first} size={30} style={styles.picture} />
          {second && <RecipePicture recipe={second} size={30} style={[styles.picture, styles.overlapping]} />}
        </Touchable>
      )}
      <IconButton
        icon='dots-vertical'
        label={`More for ${name}`}
        color='olive'
        size={20}
        onPress={() => onOpen(id)}
        style={styles.more}
      />
    </>
  )
})

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', marginLeft: theme.space.xs },
  picture: { borderRadius: theme.radius.round, borderWidth: 1, borderColor: theme.colors.page },
  overlapping: { marginLeft: -theme.space.gutter },
  more: { marginRight: -theme.space.md },
})
