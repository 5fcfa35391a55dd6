/** Has the browser ask before it closes or reloads the page. Returns the function that stops this. */
export function warnBeforeUnload() {
  const ask = event => event.preventDefault()
  window.addEventListener('beforeunload', ask)
  return () => window.removeEventListener('beforeunload', ask)
}
