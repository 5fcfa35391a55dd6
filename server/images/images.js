import { randomUUID } from 'node:crypto'

import { batchesOf } from '../db/queries.js'

const OWN_PATH = /^\/images\/([\da-f-]{36})(\?|$)/

export function imagePath(imageId) {
  return imageId ? `/images/${imageId}` : null
}

/** The id of the stored picture at that path, or null if there is none. */
export async function findImageId(db, path) {
  const id = path?.match(OWN_PATH)?.[1]
  const image = id && (await db.selectFrom('images').select('id').where('id', '=', id).executeTakeFirst())
  return image?.id ?? null
}

/** `picture` comes from `preparePicture`. The id is random because whoever knows it can see the picture. */
export async function storePicture({ db, userId, now }, picture) {
  const id = randomUUID()
  await db
    .insertInto('images')
    .values({ id, uploaderId: userId, createdAt: now, ...picture })
    .execute()
  return id
}

/** A query that deletes the pictures which no recipe or avatar shows. Narrow it before running it. */
export function deleteUnusedImages(db) {
  const isNotShownBy = (table, column) => eb =>
    eb.not(eb.exists(eb.selectFrom(table).select(column).whereRef(column, '=', 'images.id')))

  return db.deleteFrom('images').where(isNotShownBy('recipes', 'imageId')).where(isNotShownBy('users', 'avatarId'))
}

/** Deletes what a departed user uploaded or showed. A picture that someone else shows stays, without their id. */
export async function releaseImages(db, userId, shownIds) {
  for (const batch of batchesOf(shownIds)) await deleteUnusedImages(db).where('id', 'in', batch).execute()
  await deleteUnusedImages(db).where('uploaderId', '=', userId).execute()
  await db.updateTable('images').set({ uploaderId: null }).where('uploaderId', '=', userId).execute()
}
