export const OFFLINE_MESSAGE = "You're offline"

const TOO_SLOW_MESSAGE = 'That took too long'
const SERVER_TROUBLE_MESSAGE = 'The server had a problem'

/** Why a call failed, with a message fit to show. `details` is the server's whole reply. */
export default class RequestFailure extends Error {
  constructor({ message, code, status = null, details = {} }) {
    super(message)
    this.name = 'RequestFailure'
    this.code = code
    this.status = status
    this.details = details
  }

  static offline() {
    return new RequestFailure({ code: 'offline', message: OFFLINE_MESSAGE })
  }

  static tooSlow() {
    return new RequestFailure({ code: 'too_slow', message: TOO_SLOW_MESSAGE })
  }

  static fromReply({ status, data }) {
    // A proxy's error page, or a network's sign-in page, has no code of ours.
    const details = data?.code ? data : {}
    return new RequestFailure({
      status,
      details,
      code: details.code ?? 'unexpected',
      message: details.message ?? SERVER_TROUBLE_MESSAGE,
    })
  }

  get isOffline() {
    return this.code === 'offline'
  }

  /** The server understood and said no, so sending the same again is no use. */
  get isRefusal() {
    return this.code !== 'unexpected' && this.status >= 400 && this.status < 500 && ![401, 429].includes(this.status)
  }
}
