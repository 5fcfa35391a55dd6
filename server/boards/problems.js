import { Refusal } from '../http/errors.js'

// `linkStatus` is that of a link with the problem. Only 'error' asks the user to reconnect.
export const PROBLEMS = {
  revoked: { linkStatus: 'error', message: 'Pinterest no longer lets Tablemates read your boards.' },
  board_gone: { linkStatus: 'paused', message: 'This board was deleted or made secret on Pinterest.' },
  forbidden: { linkStatus: 'paused', message: 'Pinterest does not let Tablemates read this.' },
  account_refused: {
    linkStatus: 'paused',
    message: 'Pinterest does not share boards from personal accounts here. Its free business account works.',
  },
  no_collection: { linkStatus: 'paused', message: 'Its collection was deleted. Choose another to carry on.' },
  account_full: {
    linkStatus: 'paused',
    message: 'Your account has no room for more recipes. Delete some to carry on.',
  },
  wrong_secret: {
    linkStatus: 'active',
    message: "Pinterest refused this server's credentials. Whoever runs the server needs to correct them.",
  },
  rate_limited: { linkStatus: 'active', httpStatus: 429, isPassing: true, message: 'Pinterest asked us to slow down.' },
  unavailable: { linkStatus: 'active', httpStatus: 503, isPassing: true, message: 'Pinterest could not be reached.' },
}

/** One of the PROBLEMS. It is never a 401, which would sign the user out of Tablemates. `retryAfter` is in seconds. */
export class BoardFailure extends Refusal {
  constructor(code, { retryAfter } = {}) {
    const { httpStatus = 422, message } = PROBLEMS[code]
    super(httpStatus, code, message, httpStatus === 429 ? { retryAfter: retryAfter ?? 60 } : {})
    this.retryAfter = retryAfter
  }
}
