import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a phone's screen reader say these words when they appear. Only a browser does so for a role alone. */
export default function useAnnouncement(words) {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words)
  }, [words])
}
