import { sql } from 'kysely'
import * as z from 'zod'

import { accountOf, requireUser } from '../accounts/users.js'
import { collectionsOf } from '../collections/collections.js'
import { decodeCursor, encodeCursor } from '../http/paging.js'
import { loadAisleChoices } from '../list/aisleChoices.js'
import { loadOwnRecipes } from '../recipes/readRecipes.js'
import { loadListState } from '../weeks/listStates.js'
import { loadEntries } from '../weeks/planEntries.js'

const CHANGES_PER_PAGE = 500

// `after` is the last change sent: one write can make more than a page of them, so its version alone would not do.
const word = z.string().regex(/^[\w-]*$/)
const position = z.object({
  epoch: z.string(),
  userId: z.string(),
  countVersion: z.int(),
  after: z.tuple([z.int(), word, word]),
})

/**
 * What a device lacks, given the cursor of its last sync. The marks of change are read before the things themselves,
 * so a write in between is sent twice rather than missed.
 */
export async function readChanges({ db, now }, userId, cursor) {
  const { epoch, countVersion } = await db.selectFrom('instance').selectAll().executeTakeFirst()
  const user = await requireUser(db, userId)
  const known = decodeCursor(cursor, position)
  const reset = !isFromThisHistory(known, { epoch, countVersion, user })
  const since = reset ? { countVersion, after: [0, '', ''] } : known

  const found = await loadChanges(db, userId, since.after)
  const changes = found.slice(0, CHANGES_PER_PAGE)
  const last = changes.at(-1)
  const keysOf = kind => changes.filter(change => change.kind === kind).map(change => change.key)
  const hasChanged = kind => reset || keysOf(kind).length > 0

  const recipes = await loadOwnRecipes(db, userId, keysOf('recipe'))
  const keptIds = new Set(recipes.map(recipe => recipe.id))

  return {
    cursor: encodeCursor({
      epoch,
      userId,
      countVersion,
      after: last ? [last.version, last.kind, last.key] : since.after,
    }),
    hasMore: found.length > CHANGES_PER_PAGE,
    reset,
    user: accountOf(user),
    recipes,
    deletedRecipeIds: reset ? [] : keysOf('recipe').filter(id => !keptIds.has(id)),
    recommendCounts: since.countVersion < countVersion ? await loadCounts(db, userId, since.countVersion) : {},
    collections: hasChanged('collections') ? await collectionsOf(db, userId).execute() : null,
    weeks: await loadWeeks(db, userId, keysOf('week')),
    aisleChoices: hasChanged('aisles') ? await loadAisleChoices(db, userId) : null,
    serverTime: now(),
  }
}

// A cursor from the future means that the database was put back to an older copy of itself.
function isFromThisHistory(known, { epoch, countVersion, user }) {
  return (
    known?.epoch === epoch &&
    known.userId === user.id &&
    known.after[0] <= user.version &&
    known.countVersion <= countVersion
  )
}

function loadChanges(db, userId, after) {
  return db
    .selectFrom('changes')
    .select(['version', 'kind', 'key'])
    .where('userId', '=', userId)
    .where(sql`(version, kind, key) > (${sql.join(after)})`)
    .orderBy(sql`version, kind, key`)
    .limit(CHANGES_PER_PAGE + 1)
    .execute()
}

async function loadCounts(db, userId, sinceVersion) {
  const rows = await db
    .selectFrom('recipes')
    .innerJoin('families', 'families.id', 'recipes.familyId')
    .select(['recipes.id', 'recommendCount'])
    .where('ownerId', '=', userId)
    .where('countVersion', '>', sinceVersion)
    .execute()
  return Object.fromEntries(rows.map(row => [row.id, row.recommendCount]))
}

async function loadWeeks(db, userId, weekStarts) {
  const weeks = []
  for (const weekStart of weekStarts) {
    const entries = await loadEntries(db, userId, weekStart)
    weeks.push({ weekStart, entries, list: await loadListState(db, userId, weekStart) })
  }
  return weeks
}
