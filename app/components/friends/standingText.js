import { countOf } from '../../../domain/text'

const STANDINGS = { friend: 'Your friend', incoming: 'Asked to be your friend', outgoing: 'Request sent' }

/** The line under a name: "Your friend · 2 mutual friends". */
export default function standingText(standing, mutualFriends) {
  return [STANDINGS[standing], mutualFriends > 0 && countOf(mutualFriends, 'mutual friend')].filter(Boolean).join(' · ')
}
