import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent'
import { ImportFailure } from '../ImportFailure.js'

const DEFAULT_PORTS = { 'http:': '80', 'https:': '443' }

/**
 * The agent through which an address may be opened. With `importHosts` those are the only addresses, private or not.
 * Without it, the agent checks the very address that it connects to, so no DNS answer can slip past.
 */
export function agentFor(url, importHosts) {
  if (!Object.hasOwn(DEFAULT_PORTS, url.protocol)) throw new ImportFailure('not_a_page')
  if (!importHosts) return url.protocol === 'https:' ? globalHttpsAgent : globalHttpAgent
  const host = `${url.hostname}:${url.port || DEFAULT_PORTS[url.protocol]}`
  if (importHosts.some(allowed => allowed.toLowerCase() === host)) return false
  throw new ImportFailure('private_address', { message: 'This server is not set up to read from that site.' })
}

// The agent's errors carry no code.
export function isBlockedAddress(error) {
  return /^DNS lookup .* is not allowed/.test(error.message)
}
