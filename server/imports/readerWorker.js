import { decodeBuffer } from 'encoding-sniffer'
import { ImportFailure } from './ImportFailure.js'
import { readPage } from './reader/readPage.js'

// Pages often declare their charset later than the standard's 1,024 bytes.
const CHARSET_WITHIN_BYTES = 65_536

export default function readInWorker({ url, html, bytes, charset }) {
  const text =
    html ??
    decodeBuffer(Buffer.from(bytes), {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
      maxBytes: CHARSET_WITHIN_BYTES,
    })
  try {
    return { recipe: readPage(text, url) }
  } catch (error) {
    // An error loses its own fields on the way out of a worker.
    if (error instanceof ImportFailure)
      return { failure: { reason: error.reason, message: error.message, title: error.title } }
    throw error
  }
}
