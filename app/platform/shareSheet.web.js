/** A browser's share sheet opens /app/import itself, as the manifest tells it to. */
export function useShareSheet() {
  return { text: null }
}
