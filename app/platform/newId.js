import { getRandomValues } from 'expo-crypto'
import { v4 as uuid } from 'uuid'

// A browser has randomUUID only on HTTPS, and a home server may have none.
export default function newId() {
  return uuid({ random: getRandomValues(new Uint8Array(16)) })
}
