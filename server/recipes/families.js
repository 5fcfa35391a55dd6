import { sql } from 'kysely'
import { v5 as namedId } from 'uuid'

import { groupBy } from '../../domain/groupBy.js'
import { sourceKey } from '../../domain/links.js'
import { batchesOf, rowsWhereIn } from '../db/queries.js'
import { PERSON_COLUMNS, personOf } from '../friends/people.js'
import { sharingWith } from '../friends/visibility.js'

/** The same id for every address of one page. It is the family of each recipe first saved from there. */
export function sourceIdOf(url) {
  return url ? namedId(Buffer.from(sourceKey(url)), namedId.URL) : null
}

export async function findMemberId(db, userId, familyId) {
  const member = await db
    .selectFrom('recipes')
    .select('id')
    .where('ownerId', '=', userId)
    .where('familyId', '=', familyId)
    .executeTakeFirst()
  return member?.id ?? null
}

/** The user's recipe from that page: saved from it, or given it as its source since. */
export async function findRecipeIdBySource(db, userId, url) {
  const sourceId = sourceIdOf(url)
  const edited = db.selectFrom('recipes').select('id').where('sourceId', '=', sourceId).where('ownerId', '=', userId)
  return (await findMemberId(db, userId, sourceId)) ?? (await edited.orderBy('id').executeTakeFirst())?.id ?? null
}

/**
 * Moves a recipe that was given a new source into that page's family. It stays where it is if it has relatives, whose
 * counts are not its owner's to change, or if its owner already holds a member of the new family.
 */
export async function followSource({ db, userId }, { id, familyId }, sourceId) {
  const relatives = db.selectFrom('recipes').select('id').where('familyId', '=', familyId).where('id', '!=', id)
  if ((await relatives.limit(1).executeTakeFirst()) || (await findMemberId(db, userId, sourceId))) return

  await db.updateTable('recipes').set({ familyId: sourceId }).where('id', '=', id).execute()
  await recountFamilies(db, [familyId, sourceId])
}

/**
 * Brings the families' counts up to date, and stamps them for sync. Raising the shared version makes recounts take
 * turns, so each sees the last one's favourite. That lock is held until the commit, so call this last.
 */
export async function recountFamilies(db, familyIds) {
  for (const batch of batchesOf(familyIds)) {
    const { countVersion } = await db
      .updateTable('instance')
      .set({ countVersion: sql`"countVersion" + 1` })
      .returning('countVersion')
      .executeTakeFirst()
    const favouritesOf = id =>
      sql`(select count(*) from recipes where "familyId" = ${id} and "favouritedAt" is not null)`

    await db
      .insertInto('families')
      .values(batch.map(id => ({ id, recommendCount: favouritesOf(id), countVersion })))
      .onConflict(clash =>
        clash.column('id').doUpdateSet({ recommendCount: sql`excluded."recommendCount"`, countVersion }),
      )
      .execute()
  }
}

/** For each family, those who favour it among the viewer and the viewer's friends, latest first. */
export async function loadRecommenders(db, viewerId, familyIds) {
  const known = sql`(select id from ${sharingWith(viewerId, 'recipes')} as friends union all select ${viewerId})`
  const favourites = db
    .selectFrom('recipes')
    .innerJoin('users', 'users.id', 'recipes.ownerId')
    .select(['familyId', ...PERSON_COLUMNS])
    .where('favouritedAt', 'is not', null)
    .where('ownerId', 'in', known)
    .orderBy('favouritedAt', 'desc')
    .orderBy('recipes.id', 'desc')

  const byFamily = groupBy(await rowsWhereIn(favourites, 'familyId', familyIds), row => row.familyId)
  return new Map([...byFamily].map(([familyId, rows]) => [familyId, rows.map(personOf)]))
}
