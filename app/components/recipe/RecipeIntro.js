import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { capitalised } from '../../../domain/text'
import { theme } from '../../style/theme'
import Avatar from '../core/Avatar'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { formatMinutes } from './factsOf'
import Recommenders from './Recommenders'
import SourceLink from './SourceLink'

function Fact({ icon, words }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} />
      <Text variant='small' style={styles.shrinking}>
        {words}
      </Text>
    </View>
  )
}

function FriendCredit({ person }) {
  const navigation = useNavigation()
  const credit = `from ${person.displayName}`

  return (
    <Touchable
      role='link'
      aria-label={credit}
      onPress={() => navigation.navigate('FriendProfile', { id: person.id })}
      style={styles.friend}
    >
      <Avatar person={person} size={24} />
      <Text variant='label' color='brick' style={styles.shrinking}>
        {credit}
      </Text>
    </Touchable>
  )
}

/** A recipe's title, where it came from, its facts and who recommends it. */
export default function RecipeIntro({ recipe, isMine }) {
  const { title, author, sourceUrl, totalMinutes, yieldText, dietTags } = recipe
  const friend = isMine ? recipe.copiedFrom : recipe.owner
  const facts = [
    totalMinutes && { icon: 'clock-outline', words: formatMinutes(totalMinutes) },
    yieldText && { icon: 'silverware-fork-knife', words: capitalised(yieldText) },
    ...dietTags.map(tag => ({ icon: 'leaf', words: capitalised(tag) })),
  ].filter(Boolean)

  return (
    <View style={styles.intro}>
      <View>
        <Text variant='display' level={1}>
          {title}
        </Text>
        <View style={styles.credits}>
          {friend && <FriendCredit person={friend} />}
          {author && (
            <Text variant='small' color='olive' style={styles.author}>
              by {author}
            </Text>
          )}
          {sourceUrl && <SourceLink url={sourceUrl} />}
        </View>
      </View>
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map((fact, index) => (
            <Fact key={index} {...fact} />
          ))}
        </View>
      )}
      <Recommenders recipe={recipe} />
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { gap: theme.space.sm },
  credits: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.md },
  friend: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm, maxWidth: '100%' },
  author: { flexShrink: 1, paddingVertical: theme.space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.card,
  },
  shrinking: { flexShrink: 1 },
})
