import { LIMITS } from '../../domain/limits.js'
import { megabytes, Refusal, tooLarge } from '../http/errors.js'
import { route } from '../http/route.js'
import { findRecipeIdBySource } from '../recipes/families.js'
import { ImportFailure } from './ImportFailure.js'
import { importResult, pageToImport } from './schemas.js'

const PAGE_TOO_LARGE = `A page can be ${megabytes(LIMITS.pageBytes)} at most`

const options = {
  summary: 'Read the recipe on a web page. Nothing is saved',
  body: pageToImport,
  returns: importResult,
  // JSON's escapes make a page longer than it is.
  bodyLimit: 2 * LIMITS.pageBytes + LIMITS.jsonBytes,
  config: { tooLarge: PAGE_TOO_LARGE },
}

export function importRoutes(app, { db, importer, rates }) {
  route(app, 'POST /imports/url', options, async ({ userId, body: { url, html, evenIfSaved } }) => {
    const savedFrom = async address => {
      const existingRecipeId = address && !evenIfSaved && (await findRecipeIdBySource(db, userId, address))
      return existingRecipeId ? { existingRecipeId } : null
    }

    if (html && Buffer.byteLength(html) > LIMITS.pageBytes) throw tooLarge(PAGE_TOO_LARGE)
    const saved = await savedFrom(url)
    if (saved) return saved

    await rates.count(db, 'imports', userId)
    try {
      const preview = await (typeof html === 'string' ? importer.readHtml(url, html) : importer.readUrl(url))
      // The link may have redirected to a page that is saved.
      return (await savedFrom(preview.sourceUrl)) ?? { preview }
    } catch (error) {
      if (!(error instanceof ImportFailure)) throw error

      const savedAfterRedirect = await savedFrom(error.url)
      if (savedAfterRedirect) return savedAfterRedirect
      throw new Refusal(422, 'parse_failed', error.message, { reason: error.reason, title: error.title ?? undefined })
    }
  })
}
