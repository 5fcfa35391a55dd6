import { buildList } from '../../domain/list/buildList.js'
import { listLinks } from '../boards/links.js'
import { listCollections } from '../collections/collections.js'
import { listBlocked } from '../friends/blocks.js'
import { listConnections } from '../friends/connections.js'
import { loadAisleChoices } from '../list/aisleChoices.js'
import { loadWeek } from '../list/week.js'
import { loadOwnRecipes } from '../recipes/readRecipes.js'
import { toSchemaOrg } from '../recipes/schemaOrg.js'
import { accountOf, requireUser } from './users.js'

/** All that the user has put in, as one document. */
export async function exportAccount({ db, now, publicUrl }, userId) {
  const rowsOf = (table, ownerColumn) => db.selectFrom(table).where(ownerColumn, '=', userId)
  const recipeIds = await rowsOf('recipes', 'ownerId').select('id').execute()
  const recipes = await loadOwnRecipes(
    db,
    userId,
    recipeIds.map(row => row.id),
  )
  const idsOf = isWanted => recipes.filter(isWanted).map(recipe => recipe.id)

  const lists = []
  for (const { weekStart } of await rowsOf('listStates', 'userId').select('weekStart').orderBy('weekStart').execute()) {
    lists.push({ weekStart, items: buildList(await loadWeek(db, userId, weekStart)) })
  }

  return {
    exportedAt: now(),
    user: accountOf(await requireUser(db, userId)),
    recipes: recipes.map(recipe => toSchemaOrg(recipe, publicUrl())),
    favouriteRecipeIds: idsOf(recipe => recipe.favourite),
    collections: (await listCollections(db, userId)).map(collection => ({
      ...collection,
      recipeIds: idsOf(recipe => recipe.collectionIds.includes(collection.id)),
    })),
    plan: await rowsOf('planEntries', 'userId').selectAll().orderBy('date').orderBy('id').execute(),
    lists,
    aisleChoices: await loadAisleChoices(db, userId),
    boardLinks: await listLinks({ db, userId, now: now() }),
    friends: await listConnections(db, userId),
    blocked: await listBlocked(db, userId),
  }
}
