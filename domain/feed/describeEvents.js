import { countOf } from '../text.js'
import { formatDate } from '../weeks.js'

/** "Thursday dinner", "tonight". A feed holds only this week's meals, so the weekday is enough. */
export function nameMeal({ date, meal }, today) {
  if (date !== today) return `${formatDate(date, 'dddd')} ${meal}`
  return meal === 'dinner' ? 'tonight' : `${meal} today`
}

/** What a friend did with one recipe. */
export function describeEvent(event, today) {
  if (event.kind === 'favourited') return 'Favourited this'
  if (event.kind === 'collected') return `Added this to ${event.collectionName}`
  return `Planned this for ${nameMeal(event, today)}`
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
