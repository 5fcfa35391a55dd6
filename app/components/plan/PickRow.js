import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import factsOf from '../recipe/factsOf'
import RecipeLine from '../recipe/RecipeLine'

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
    <RecipeLine
      recipe={recipe}
      detail={facts.filter(Boolean).join(' · ')}
      pictureSize={50}
      role='button'
      aria-label={`Plan ${recipe.title}`}
      onPress={() => onPick(recipe)}
      style={styles.row}
    >
      <Icon name='plus' color='brick' size={22} />
    </RecipeLine>
  )
})

const styles = StyleSheet.create({
  row: {
    marginBottom: theme.space.sm,
    paddingHorizontal: theme.space.sm,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.surface,
  },
})
