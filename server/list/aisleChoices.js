import { foldName } from '../../domain/ingredients/names.js'
import { prepared } from '../db/prepared.js'

const choicesOf = prepared((db, { userId }) =>
  db.selectFrom('aisleChoices').selectAll().where('userId', '=', userId).orderBy('foldedName'),
)

export async function loadAisleChoices(db, userId) {
  const choices = await choicesOf(db, { userId })
  return Object.fromEntries(choices.map(choice => [choice.foldedName, choice.category]))
}

export async function chooseAisle({ db, userId, changed }, { name, category }) {
  await db
    .insertInto('aisleChoices')
    .values({ userId, foldedName: foldName(name), category })
    .onConflict(clash => clash.columns(['userId', 'foldedName']).doUpdateSet({ category }))
    .execute()
  changed('aisles')
}
