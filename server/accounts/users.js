import { foldText } from '../../domain/text.js'
import { personOf } from '../friends/people.js'
import { invalidField, notSignedIn } from '../http/errors.js'
import { findImageId } from '../images/images.js'

export function findUserByEmail(db, email) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst()
}

/** The signed-in user's whole row. */
export async function requireUser(db, userId) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()
  if (!user) throw notSignedIn()
  return user
}

/** What users see of their own account. */
export function accountOf(user) {
  return { ...personOf(user), email: user.email, planVisibility: user.planVisibility, createdAt: user.createdAt }
}

export function nameColumns(displayName) {
  return { displayName, searchName: foldText(displayName) }
}

export async function updateAccount({ db, userId }, { displayName, planVisibility, avatarUrl }) {
  const columns = { ...(displayName && nameColumns(displayName)), ...(planVisibility && { planVisibility }) }

  if (avatarUrl !== undefined) {
    columns.avatarId = await findImageId(db, avatarUrl)
    if (avatarUrl && !columns.avatarId) throw invalidField('avatarUrl', 'That picture is not here. Upload it again.')
  }

  if (Object.keys(columns).length > 0) await db.updateTable('users').set(columns).where('id', '=', userId).execute()
  return accountOf(await requireUser(db, userId))
}
