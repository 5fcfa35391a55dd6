import { countOf } from '../../../domain/text'

const STANDINGS = { friend: 'Your friend', incoming: 'Asked to be your friend', outgoing: 'Request sent' }

export const mutualFriendsText = count => (count === 0 ? 'No mutual friends' : countOf(count, 'mutual friend'))

/** The line under a name: "Your friend · 2 mutual friends". Having none matters only until the user has decided. */
export default function standingText(standing, mutualFriends) {
  const showsMutual = mutualFriends > 0 || ['stranger', 'incoming'].includes(standing)
  return [STANDINGS[standing], showsMutual && mutualFriendsText(mutualFriends)].filter(Boolean).join(' · ')
}
