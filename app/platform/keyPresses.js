/** A phone presses a focused control itself. */
export function pressByKey() {}
