const MOST_REMEMBERED = 5000

/** A function that works out its answer once for each key, which is its first argument. */
export function remembered(workOut) {
  const answers = new Map()
  return (key, details) => {
    if (!answers.has(key)) {
      if (answers.size >= MOST_REMEMBERED) answers.clear()
      answers.set(key, workOut(key, details))
    }
    return answers.get(key)
  }
}
