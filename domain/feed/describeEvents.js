import { capitalised, compareText, countOf, joinWithAnd } from '../text.js'
import { formatDate } from '../weeks.js'

/** "Thursday dinner", "tonight". A feed holds only this week's meals, so the weekday is enough. */
export function nameMeal({ date, meal }, today) {
  if (date !== today) return `${formatDate(date, 'dddd')} ${meal}`
  return meal === 'dinner' ? 'tonight' : `${meal} today`
}

/** What a friend did with one recipe, in one sentence: "Favourited this and planned it for tonight". */
export function describeDeeds(events, today) {
  const ofKind = kind => events.filter(event => event.kind === kind)
  const collections = ofKind('collected').map(event => event.collectionName)
  const meals = inDateOrder(ofKind('planned')).map(event => nameMeal(event, today))
  const deeds = [
    ofKind('favourited').length > 0 && (it => `favourited ${it}`),
    collections.length > 0 && (it => `added ${it} to ${joinWithAnd(collections)}`),
    meals.length > 0 && (it => `planned ${it} for ${joinWithAnd([...new Set(meals)])}`),
  ].filter(Boolean)

  return capitalised(joinWithAnd(deeds.map((say, index) => say(index === 0 ? 'this' : 'it'))))
}

/** Events without a date keep their order. */
export function inDateOrder(events) {
  return [...events].sort((a, b) => compareText(a.date, b.date))
}

/** What a friend did in one batch. Its events are all of one kind. */
export function describeBatch(events) {
  const [{ kind, collectionName }] = events
  if (kind === 'planned') {
    const noun = events.every(event => event.meal === 'dinner') ? 'dinner' : 'meal'
    return `Planned ${countOf(events.length, noun)} this week`
  }

  const isOneCollection = events.every(event => event.collectionName === collectionName)
  const recipeCount = new Set(events.map(event => event.recipe.id)).size
  return `Added ${countOf(recipeCount, 'recipe')} to ${isOneCollection ? collectionName : 'their collections'}`
}
