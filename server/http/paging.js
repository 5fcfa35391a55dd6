import { sql } from 'kysely'
import * as z from 'zod'

import { id } from './schemas.js'

const LARGEST_PAGE = 500
const NOT_A_SIZE = 'The limit must be a whole number from 1'
const NOT_A_CURSOR = 'That cursor is not one of ours. Start again from the first page.'

export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url')
}

/** The position that a cursor stands for, or undefined if it holds none of that shape. */
export function decodeCursor(cursor, shape) {
  try {
    return shape.safeParse(JSON.parse(Buffer.from(cursor, 'base64url').toString())).data
  } catch {
    return undefined
  }
}

export const cursorNumber = z.int32().min(0)

/** A place in a list that is sorted by `createdAt` and `id`, after whatever else comes first. */
export const placeAfter = (...first) => z.tuple([...first, z.iso.datetime(), id])

/** The `limit` and `cursor` of a query. The cursor comes out decoded, and null on the first page. */
export function pageQuery(size, shape) {
  return {
    limit: z.coerce
      .number(NOT_A_SIZE)
      .int(NOT_A_SIZE)
      .min(1, NOT_A_SIZE)
      .overwrite(limit => Math.min(limit, LARGEST_PAGE))
      .default(size),
    cursor: z
      .string(NOT_A_CURSOR)
      .transform(cursor => (cursor ? decodeCursor(cursor, shape) : null))
      .refine(position => position !== undefined, NOT_A_CURSOR)
      .prefault(''),
  }
}

/** A query's limit, with a row to spare that shows whether there is a next page. A literal spares SQLite replanning. */
export const withOneToSpare = limit => sql.lit(limit + 1)

/** `rows` were fetched `withOneToSpare`. */
export function pageOf(rows, limit, positionOf) {
  const items = rows.slice(0, limit)
  return { items, nextCursor: rows.length > limit ? encodeCursor(positionOf(items.at(-1))) : undefined }
}
