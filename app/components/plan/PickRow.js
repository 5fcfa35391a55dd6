import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import factsOf from '../recipe/factsOf'
import RecipePicture from '../recipe/RecipePicture'

/** A recipe in the slot picker. A friend's carries its `owner`. */
export default observer(function PickRow({ recipe, onPick }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const entry = plan.nextEntryOf(recipe)
  const facts = [
    recipe.owner && `from ${recipe.owner.displayName}`,
    entry ? `Planned · ${calendar.nameDay(entry.date)}` : factsOf(recipe),
  ]

  return (
    <Touchable aria-label={`Plan ${recipe.title}`} onPress={() => onPick(recipe)} style={styles.row}>
      <RecipePicture recipe={recipe} size={50} />
      <View style={styles.words}>
        <Text variant='name' numberOfLines={2}>
          {recipe.title}
        </Text>
        <Text variant='small' color='olive' numberOfLines={2}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name='plus' color='brick' size={22} />
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    marginBottom: theme.space.sm,
    padding: 10,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.surface,
  },
  words: { flex: 1 },
})
