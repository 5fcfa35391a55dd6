import { writeAs } from '../db/writeAs.js'
import { invalidField } from '../http/errors.js'
import { releaseImages } from '../images/images.js'
import { recountFamilies } from '../recipes/families.js'
import { tryPassword } from './passwords.js'
import { requireUser } from './users.js'

export async function deleteAccount(context, userId, { password, ip }) {
  const { email, passwordHash } = await requireUser(context.db, userId)
  if (!(await tryPassword(context, { email, passwordHash, password, ip }))) {
    throw invalidField('password', 'That is not your password', 'wrong_password')
  }
  await removeAccount(context, { id: userId, email })
}

/** Asks for no password, so it also serves the operator. */
export async function removeAccount(context, { id: userId, email }) {
  await writeAs(context, userId, async ({ db }) => {
    const recipes = await db
      .selectFrom('recipes')
      .select(['familyId', 'favouritedAt', 'imageId'])
      .where('ownerId', '=', userId)
      .execute()
    const lovedFamilyIds = recipes.filter(recipe => recipe.favouritedAt).map(recipe => recipe.familyId)

    // Every row of theirs follows by its foreign key. The rest of this is what they share with others.
    const user = await db.deleteFrom('users').where('id', '=', userId).returning('avatarId').executeTakeFirst()
    await releaseImages(db, userId, [user.avatarId, ...recipes.map(recipe => recipe.imageId)].filter(Boolean))
    await context.rates.forget(db, [userId, email])
    await recountFamilies(db, lovedFamilyIds)
  })
}
