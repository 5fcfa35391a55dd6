import { email as emailRule } from '../../domain/schemas/account.js'
import { removeAccount } from '../accounts/deleteAccount.js'
import { findUserByEmail } from '../accounts/users.js'
import { requireStoredDatabase, withDatabase } from '../db/openDatabase.js'
import { countOf } from '../db/queries.js'
import { createRateLimiter } from '../rates/rateLimiter.js'
import { readSettings } from '../settings.js'
import { SetupError } from '../SetupError.js'
import { command } from './command.js'
import { asPlainLine, counted } from './output.js'

const help = `Usage: tablemates delete-account <e-mail address> [--yes]

Deletes an account for good, as its owner could in Settings, and signs its devices
out. Reports by it and about it go too. Copies that friends saved stay theirs.
It is safe while the server runs.

  --yes       Delete it. Without this, the account is only described.`

const options = { yes: { type: 'boolean' } }

export const run = command({ help, options, mostArguments: 1 }, async ({ positionals, values, misuse }) => {
  const email = emailRule.safeParse(positionals[0]).data
  if (!email) throw misuse("Give the account's e-mail address")

  const settings = readSettings(process.env)
  requireStoredDatabase(settings)

  await withDatabase(settings, async db => {
    const user = await findUserByEmail(db, email)
    if (!user) throw new SetupError(`There is no account for ${email}.`)

    const recipeCount = await countOf(db.selectFrom('recipes').where('ownerId', '=', user.id))
    const account = asPlainLine(`${user.displayName} <${email}> with ${counted(recipeCount, 'recipe')}`)
    if (!values.yes) throw new SetupError(`This would delete ${account}, for good. Add --yes to do it.`)

    const now = () => new Date().toISOString()
    await removeAccount({ db, now, rates: createRateLimiter({ now }) }, user)
    console.log(`Deleted ${account}.`)
  })
})
