const QUIET_MS = 2000

export const counted = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`

/** For text that users wrote, which may neither steer the terminal nor pass for a line of ours. */
export const asPlainLine = text => text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ')

/** An `onProgress` that prints a line as each table ends, and every two seconds of a long one. */
export function progressPrinter() {
  let printedAt = performance.now()

  return ({ table, copied, total }) => {
    if (copied < total && performance.now() - printedAt < QUIET_MS) return
    printedAt = performance.now()
    console.log(`  ${table}: ${copied.toLocaleString('en')} of ${counted(total, 'row')}`)
  }
}
