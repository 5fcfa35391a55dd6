import { createOnce } from '../db/createOnce.js'
import { notFound, refused } from '../http/errors.js'
import { findPerson } from './people.js'
import { noSuchPerson } from './visibility.js'

/** Stores a report for the operator. It works after a block too, which is when it is most wanted. */
export function fileReport({ rates }, write, { id: clientId, userId, recipeId, reason }) {
  const { db, userId: reporterId, now } = write

  return createOnce(write, clientId, {
    find: id => db.selectFrom('reports').select('id').where('id', '=', id).executeTakeFirst(),
    async create(id) {
      if (userId === reporterId) throw refused('own_account', "You can't report yourself")
      if (!(await findPerson(db, userId))) throw noSuchPerson()
      const recipeTitle = recipeId ? await titleOf(db, userId, recipeId) : null

      await rates.count(db, 'reports', reporterId)
      await db
        .insertInto('reports')
        .values({ id, reporterId, userId, recipeId, recipeTitle, reason, createdAt: now })
        .execute()
    },
  })
}

async function titleOf(db, ownerId, recipeId) {
  const recipe = await db
    .selectFrom('recipes')
    .select('title')
    .where('id', '=', recipeId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst()
  if (!recipe) throw notFound('They have no such recipe')
  return recipe.title
}
