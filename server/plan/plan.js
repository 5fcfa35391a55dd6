import { LIMITS } from '../../domain/limits.js'
import { weekStartOf } from '../../domain/weeks.js'
import { movePlannedEvent, recordEvent } from '../activity/events.js'
import { createOnce } from '../db/createOnce.js'
import { prepared } from '../db/prepared.js'
import { requireOwn, requireVisible } from '../friends/visibility.js'
import { overLimit } from '../http/errors.js'
import { loadSummaries } from '../recipes/readRecipes.js'
import { ownMemberOf } from '../recipes/writeRecipes.js'
import { loadEntries } from '../weeks/planEntries.js'

const insertEntry = prepared((db, entry) => db.insertInto('planEntries').values(entry))

export async function readPlan(db, viewerId, ownerId, weekStart) {
  await requireVisible(db, viewerId, ownerId, 'plan')
  return withRecipes(db, await loadEntries(db, ownerId, weekStart))
}

export async function withRecipes(db, entries) {
  const recipes = await loadSummaries(
    db,
    entries.map(entry => entry.recipeId),
  )
  return entries.map(entry => ({ ...entry, recipe: recipes.get(entry.recipeId) })).filter(entry => entry.recipe)
}

export function addEntry(write, { id: clientId, recipeId, copyId, date, meal, servings, batchId }) {
  const { db, userId, now, changed } = write

  return createOnce(write, clientId, {
    async find(id) {
      const entry = await findEntry(db, id)
      return entry && withRecipe(db, entry)
    },
    async create(id) {
      const weekStart = weekStartOf(date)
      const recipe = await ownMemberOf(write, recipeId, copyId)
      await requireRoomIn(write, weekStart)

      const entry = {
        id,
        userId,
        recipeId: recipe.id,
        date,
        meal,
        servings: servings ?? recipe.baseServings,
        createdAt: now,
      }
      await insertEntry(db, entry)
      await recordEvent(write, { kind: 'planned', recipeId: recipe.id, planEntryId: id, date, batchId })
      changed('week', weekStart)
      return { ...entry, recipe }
    },
  })
}

export async function changeEntry(write, entryId, changes) {
  const { db, changed } = write
  const entry = await requireOwnEntry(write, entryId)
  const { date = entry.date, meal = entry.meal, servings = entry.servings } = changes
  const [from, to] = [entry.date, date].map(weekStartOf)
  if (to !== from) await requireRoomIn(write, to)

  await db.updateTable('planEntries').set({ date, meal, servings }).where('id', '=', entryId).execute()
  await movePlannedEvent(write, entryId, date)
  changed('week', from)
  changed('week', to)
  return withRecipe(db, { ...entry, date, meal, servings })
}

export async function removeEntry(write, entryId) {
  const entry = await requireOwnEntry(write, entryId)
  await write.db.deleteFrom('planEntries').where('id', '=', entryId).execute()
  write.changed('week', weekStartOf(entry.date))
  return withRecipe(write.db, entry)
}

function findEntry(db, entryId) {
  return db.selectFrom('planEntries').selectAll().where('id', '=', entryId).executeTakeFirst()
}

async function requireOwnEntry({ db, userId }, entryId) {
  return requireOwn(await findEntry(db, entryId), 'userId', userId, 'planned meal')
}

async function withRecipe(db, entry) {
  return (await withRecipes(db, [entry]))[0]
}

async function requireRoomIn({ db, userId }, weekStart) {
  if ((await loadEntries(db, userId, weekStart)).length >= LIMITS.entriesPerWeek) {
    throw overLimit(`A week can hold ${LIMITS.entriesPerWeek} planned meals at most`)
  }
}
