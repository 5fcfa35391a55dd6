import { createBackground } from './background.js'
import { loadSecretKey } from './dataDir.js'
import { openDatabase } from './db/openDatabase.js'
import { createImporter } from './imports/createImporter.js'
import { createFetcher } from './imports/fetching/createFetcher.js'
import { createRateLimiter } from './rates/rateLimiter.js'

/** Everything that a feature needs from outside itself. */
export async function openContext(settings, options) {
  const { log, publicUrl, clock = () => new Date(), fetcher = createFetcher(settings) } = options
  const db = await openDatabase(settings)
  const now = () => clock().toISOString()
  const background = createBackground(log)
  const importer = createImporter({ fetcher })

  return {
    settings,
    secretKey: loadSecretKey(settings),
    publicUrl,
    db,
    now,
    log,
    background,
    fetcher,
    importer,
    rates: createRateLimiter({ now, isOn: settings.rateLimits }),

    async close() {
      await background.settled()
      await importer.close()
      await db.destroy()
    },
  }
}
