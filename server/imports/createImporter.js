import { availableParallelism } from 'node:os'
import { cleanLink } from '../../domain/links.js'
import { IMPORT_DEADLINE_MS } from './fetching/createFetcher.js'
import { ImportFailure } from './ImportFailure.js'

const READING_DEADLINE_MS = 5000

/** Turns links and posted pages into previews. Pages are read in worker threads, so a bad one stalls nobody. */
export function createImporter({ fetcher, readingDeadlineMs = READING_DEADLINE_MS }) {
  let pool = null

  async function read(page, deadlineMs) {
    pool ??= startPool()
    const workers = await pool
    const { recipe, failure } = await workers.run(page, { signal: AbortSignal.timeout(deadlineMs) }).catch(error => {
      throw asFailure(error, page.url)
    })
    if (failure) throw new ImportFailure(failure.reason, { ...failure, url: page.url })
    return { ...recipe, sourceUrl: cleanLink(page.url), sourceKind: 'web' }
  }

  return {
    async readUrl(url) {
      const endsAt = Date.now() + IMPORT_DEADLINE_MS
      const page = await fetcher.fetchPage(url)
      return read(page, Math.max(0, Math.min(readingDeadlineMs, endsAt - Date.now())))
    },
    readHtml: (url, html) => read({ url, html }, readingDeadlineMs),
    async close() {
      await (await pool)?.destroy()
    },
  }
}

async function startPool() {
  const { Piscina } = await import('piscina')
  return new Piscina({
    filename: new URL('./readerWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(2, Math.min(4, availableParallelism())),
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  })
}

function asFailure(error, url) {
  if (error.name === 'AbortError')
    return new ImportFailure('too_slow', { url, message: 'The page took too long to read.' })
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return new ImportFailure('too_large', { url })
  return error
}
