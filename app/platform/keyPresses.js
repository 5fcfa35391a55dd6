/** A phone presses a focused control, and moves between controls, itself. */
export function keysFor() {}
