import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import AddToListButton from '../list/AddToListButton'
import AddToPlanButton from '../plan/AddToPlanButton'
import factsOf from './factsOf'
import RecipePicture from './RecipePicture'
import SaveButton from './SaveButton'

const PICTURE = 96

/** A recipe in any list, the user's own or a friend's, with its one-tap actions. `caption` leads the line of facts. */
export default observer(function RecipeRow({ recipe, caption }) {
  const { me } = useAccount()
  const navigation = useNavigation()
  const isMine = recipe.ownerId === me.id

  return (
    <View testID='recipe-row' style={styles.row}>
      <RecipePicture recipe={recipe} size={PICTURE} style={styles.picture} />
      <Touchable
        role='link'
        aria-label={recipe.title}
        onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
        style={[styles.words, !isMine && styles.besideSave]}
      >
        <Text variant='name' numberOfLines={2}>
          {recipe.title}
        </Text>
        <View style={styles.facts}>
          {recipe.favourite && <Icon name='heart' color='heart' size={14} />}
          <Text variant='small' color='olive' numberOfLines={1} style={styles.factsText}>
            {factsOf(recipe, caption)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <AddToPlanButton recipe={recipe} kind='cream' style={styles.plan} />
        <AddToListButton recipe={recipe} isCompact />
      </View>
      {!isMine && <SaveButton recipe={recipe} isCompact style={styles.save} />}
    </View>
  )
})

const BESIDE_PICTURE = PICTURE + theme.space.md

const styles = StyleSheet.create({
  row: {
    gap: theme.space.sm,
    paddingVertical: theme.space.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.cream,
  },
  picture: { position: 'absolute', top: theme.space.md },
  // The link reaches over the picture, so that both open the recipe as one control.
  words: { gap: 2, paddingLeft: BESIDE_PICTURE },
  besideSave: { marginRight: theme.size.target - theme.space.sm },
  save: { position: 'absolute', top: theme.space.xs, right: -theme.space.sm },
  facts: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  factsText: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: BESIDE_PICTURE, marginRight: -theme.space.sm },
  plan: { flexShrink: 1, marginRight: 'auto', paddingHorizontal: 10 },
})
