// The list files some ingredients under another name than their recipe's: "ground black pepper" is black pepper, and
// "scallions" are spring onions. This carries the ticks and aisle choices under the recipe's name over to the list's.
import { sql } from 'kysely'

import { foldName } from '../../../domain/ingredients/names.js'
import { purchasesOf } from '../../../domain/ingredients/purchases.js'
import { totalOf } from '../../../domain/list/needs.js'
import { rowKeyOf } from '../../../domain/list/rowIdentity.js'

export async function up({ db }) {
  for (const row of await db.selectFrom('listStates').selectAll().execute()) await carryTicks(db, row)

  const choosers = await db.selectFrom('aisleChoices').select('userId').distinct().execute()
  for (const { userId } of choosers) await carryAisleChoices(db, userId)
}

async function carryTicks(db, { userId, weekStart, state }) {
  const list = JSON.parse(state)
  const sourceIds = [...new Set(Object.values(list.marks).flatMap(mark => mark.sourceIds))]
  if (sourceIds.length === 0) return

  const renamed = await findRenamed(db.selectFrom('recipes').where('id', 'in', sourceIds), rowKeyOf)
  for (const [before, after] of [...findRefolded(Object.keys(list.marks)), ...renamed]) {
    if (list.marks[before]?.checked) list.marks[after] = joined(list.marks[before], list.marks[after])
  }
  if (JSON.stringify(list) === state) return

  await db
    .updateTable('listStates')
    .set({ state: JSON.stringify(list) })
    .where('userId', '=', userId)
    .where('weekStart', '=', weekStart)
    .execute()
  await tellDevices(db, { userId, kind: 'week', key: weekStart })
}

// Two rows may have become one.
function joined(tick, other) {
  if (!other?.checked) return tick
  return {
    ...other,
    quantity: totalOf([tick, other]),
    sourceIds: [...new Set([...tick.sourceIds, ...other.sourceIds])].sort(),
    clearedAt: tick.clearedAt && other.clearedAt,
  }
}

async function carryAisleChoices(db, userId) {
  const choices = await db.selectFrom('aisleChoices').selectAll().where('userId', '=', userId).execute()
  const recipes = db.selectFrom('recipes').where('ownerId', '=', userId)
  const renamed = new Map([
    ...findRefolded(choices.map(choice => choice.foldedName)),
    ...(await findRenamed(recipes, ({ name }) => foldName(name))),
  ])

  for (const choice of choices.filter(({ foldedName }) => renamed.has(foldedName))) {
    await db
      .insertInto('aisleChoices')
      .values({ ...choice, foldedName: renamed.get(choice.foldedName) })
      .onConflict(clash => clash.doNothing())
      .execute()
    await tellDevices(db, { userId, kind: 'aisles', key: '' })
  }
}

/** `[before, after]` for each key whose name, which ends at any "|", folds to another. */
function findRefolded(keys) {
  return keys.map(key => [key, key.replace(/^[^|]+/, name => foldName(name))]).filter(([key, after]) => key !== after)
}

/** `[before, after]` for each key that an ingredient of these recipes has, and that nothing on their list has. */
async function findRenamed(recipes, keyOf) {
  const ingredients = (await recipes.select('ingredients').execute()).flatMap(row => JSON.parse(row.ingredients))
  const inUse = new Set(ingredients.flatMap(purchasesOf).map(keyOf))
  const renamed = new Map()
  for (const ingredient of ingredients) {
    const [purchase] = purchasesOf(ingredient)
    if (purchase && !inUse.has(keyOf(ingredient))) renamed.set(keyOf(ingredient), keyOf(purchase))
  }
  return [...renamed]
}

// Not by writeAs, which opens a transaction of its own and follows the latest tables.
async function tellDevices(db, change) {
  const { version } = await db
    .updateTable('users')
    .set({ version: sql`version + 1` })
    .where('id', '=', change.userId)
    .returning('version')
    .executeTakeFirst()
  await db
    .insertInto('changes')
    .values({ ...change, version })
    .onConflict(clash => clash.columns(['userId', 'kind', 'key']).doUpdateSet({ version }))
    .execute()
}
