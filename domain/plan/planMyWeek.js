import { compareText } from '../text.js'
import { addWeeks, datesOfWeek, weekdayOf, weekStartOf } from '../weeks.js'
import { dinnerDatesOf } from './nextEmptyDinner.js'

const DINNERS_IN_A_WEEK = 7
const SATURDAY = 6

/** At the weekend, someone looking at the current week means the coming one. */
export function weekToPlan(shownWeekStart, today) {
  const isEnding = shownWeekStart === weekStartOf(today) && weekdayOf(today) >= SATURDAY
  return isEnding ? addWeeks(shownWeekStart, 1) : shownWeekStart
}

function byPreference(a, b) {
  return (
    b.recommendCount - a.recommendCount ||
    compareText(a.lastPlannedDate ?? '', b.lastPlannedDate ?? '') ||
    compareText(a.id, b.id)
  )
}

/**
 * Pairs the week's empty dinners, from `from` on, with candidates: the favourites and collection recipes, each
 * `{id, recommendCount, lastPlannedDate, linkOnly}`.
 */
export function planMyWeek({ weekStart, from, entries, candidates }) {
  const cookable = candidates.filter(recipe => !recipe.linkOnly)
  const plannedIds = new Set(entries.map(entry => entry.recipeId))
  const taken = dinnerDatesOf(entries)
  const emptyDates = datesOfWeek(weekStart).filter(date => date >= from && !taken.has(date))

  const picks = cookable
    .filter(recipe => !plannedIds.has(recipe.id))
    .sort(byPreference)
    .slice(0, emptyDates.length)
    .map((recipe, index) => ({ recipe, date: emptyDates[index] }))

  // Seven recipes can still leave a dinner empty, if some are planned for other meals.
  return { picks, needsMoreRecipes: cookable.length < DINNERS_IN_A_WEEK || picks.length < emptyDates.length }
}
