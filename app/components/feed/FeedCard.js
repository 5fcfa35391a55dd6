import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { describeDeeds } from '../../../domain/feed/describeEvents'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import AddToListButton from '../list/AddToListButton'
import AddToPlanButton from '../plan/AddToPlanButton'
import factsOf from '../recipe/factsOf'
import HeartButton from '../recipe/HeartButton'
import RecipePicture from '../recipe/RecipePicture'
import Recommenders from '../recipe/Recommenders'
import SaveButton from '../recipe/SaveButton'
import ActorLine from './ActorLine'

const PLATE_HEIGHT = 140

// Any taller, and on a small phone the first card's Add to plan would start out behind the tab bar.
const photoHeightFor = windowHeight => Math.min(Math.max(PLATE_HEIGHT, windowHeight - 480), 240)

/** One recipe, and what a friend did with it. */
export default observer(function FeedCard({ card }) {
  const { calendar } = useApp()
  const navigation = useNavigation()
  const { height } = useWindowDimensions()
  const [{ recipe, recommenders }] = card.events

  return (
    <View testID='feed-card' style={styles.card}>
      <View style={styles.top}>
        <ActorLine card={card} deeds={describeDeeds(card.events, calendar.today)} />
        <HeartButton recipe={recipe} size={24} />
      </View>
      <View>
        <Touchable
          role='link'
          aria-label={recipe.title}
          onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
        >
          <RecipePicture
            recipe={recipe}
            size={PLATE_HEIGHT}
            style={[styles.picture, recipe.imageUrl && { height: photoHeightFor(height) }]}
          />
          <View style={styles.naming}>
            <Text variant='title' numberOfLines={2}>
              {recipe.title}
            </Text>
            <Text variant='small' color='olive' numberOfLines={1}>
              {factsOf({ ...recipe, recommendCount: 0 })}
            </Text>
          </View>
        </Touchable>
        <SaveButton recipe={recipe} kind='white' style={styles.save} />
      </View>
      <View style={styles.body}>
        <View style={styles.actions}>
          <AddToPlanButton recipe={recipe} style={styles.action} />
          <AddToListButton recipe={recipe} kind='white' style={styles.action} />
        </View>
        <Recommenders recipe={{ ...recipe, recommenders }} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  card: { marginBottom: theme.space.gutter, backgroundColor: theme.colors.cream, borderRadius: theme.radius.card },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: theme.space.sm,
    paddingLeft: theme.space.md,
    paddingRight: theme.space.xs,
  },
  picture: { width: '100%', borderRadius: 0 },
  save: { position: 'absolute', top: theme.space.md, right: theme.space.md },
  naming: { paddingHorizontal: theme.space.md, paddingTop: theme.space.sm },
  body: { gap: theme.space.md, padding: theme.space.md, paddingTop: theme.space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
})
