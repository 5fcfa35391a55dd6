const MESSAGES = {
  no_recipe: 'There is no recipe on this page.',
  refused: 'The site refused to show us the page.',
  not_found: 'The page was not found.',
  too_slow: 'The site was too slow.',
  too_large: 'The page is too large to read (the limit is 10 MB).',
  not_a_page: 'This link is not a web page.',
  unreachable: 'The site could not be reached.',
  private_address: 'Recipes can be read from public websites only.',
  too_many_redirects: 'The link redirects too many times.',
  site_error: 'The site is having trouble right now.',
  rate_limited: 'The site asked us to slow down.',
}

const PASSING_REASONS = new Set(['too_slow', 'unreachable', 'site_error', 'rate_limited'])

/** Why a link gave no recipe, in one line that a user can read. `isPassing` means that a later try may work. */
export class ImportFailure extends Error {
  constructor(reason, { message = MESSAGES[reason], url, title, cause } = {}) {
    super(message, { cause })
    this.name = 'ImportFailure'
    this.reason = reason
    this.isPassing = PASSING_REASONS.has(reason)
    this.url = url
    this.title = title
  }
}
