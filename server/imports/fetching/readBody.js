import { pipeline } from 'node:stream'
import { createBrotliDecompress, createUnzip } from 'node:zlib'

const UNPACKERS = new Map([
  ['gzip', createUnzip],
  ['x-gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
])

/** A response's unpacked bytes, or null as soon as they pass `maxBytes`. */
export async function readBody(response, maxBytes) {
  if (Number(response.headers['content-length']) > maxBytes) return null
  const chunks = []
  let size = 0
  for await (const chunk of unpacked(response)) {
    size += chunk.length
    if (size > maxBytes) return null
    chunks.push(chunk)
  }
  return Buffer.concat(chunks, size)
}

function unpacked(response) {
  const createUnpacker = UNPACKERS.get(response.headers['content-encoding']?.toLowerCase())
  // Errors reach whoever reads the last stream, so the callback has nothing to do.
  return createUnpacker ? pipeline(response, createUnpacker(), () => {}) : response
}
