/** A refusal whose message is meant for the user. `details` joins `code` and `message` in the reply. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message)
    this.status = status
    this.code = code
    this.details = details
  }
}

export const notSignedIn = (message = 'Sign in to continue') => new Refusal(401, 'not_signed_in', message)

export const forbidden = message => new Refusal(403, 'forbidden', message)

export const notFound = message => new Refusal(404, 'not_found', message)

export const tooLarge = message => new Refusal(413, 'too_large', message)

export const refused = (code, message) => new Refusal(422, code, message)

export const invalidField = (field, message, code = 'invalid') =>
  new Refusal(422, code, message, { fields: { [field]: message } })

export const overLimit = message => refused('over_limit', message)

export const megabytes = bytes => `${bytes / 2 ** 20} MB`
