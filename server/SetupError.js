/** Something that the operator must put right. Its message says what, so it is printed without a stack. */
export class SetupError extends Error {}

export function exitWith(error) {
  console.error(error instanceof SetupError ? error.message : error)
  process.exit(1)
}
