import { useShareIntent } from 'expo-share-intent'

/** What the phone's share sheet handed to the app, or null. `clear` keeps it from being handed over again. */
export function useShareSheet() {
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false })
  return { text: shareIntent.text, clear: resetShareIntent }
}
