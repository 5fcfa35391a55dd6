import { decodeBuffer } from 'encoding-sniffer'
import { readPage } from './reader/readPage.js'

export default function readInWorker({ url, html, bytes, charset }) {
  const text =
    html ?? decodeBuffer(Buffer.from(bytes), { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' })
  return readPage(text, url)
}
