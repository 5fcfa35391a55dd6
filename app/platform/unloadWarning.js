/** A phone asks nothing before it closes an app. */
export function warnBeforeUnload() {}
