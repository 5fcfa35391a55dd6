import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'
import useAttempt from './useAttempt'

export const WHAT_FRIENDS_SEE = "each other's recipes, collections, favourites and any plan that isn't private"

/** What can be done about a person. Each waits for the server, then says in a toast what happened. */
export default function useFriendActions(person) {
  const { friends } = useAccount()
  const { toasts } = useApp()
  const { attempt, isBusy } = useAttempt()
  const name = person.displayName

  const tell = (icon, message, undo) =>
    toasts.show({ icon, message, actions: [undo && { label: 'Undo', onPress: undo }] })
  const welcome = () => tell('account-heart', `You and ${name} now see ${WHAT_FRIENDS_SEE}`)

  const request = () =>
    attempt(async () => {
      const { status } = await friends.request(person)
      if (status === 'accepted') welcome()
      else tell('account-clock', `Request sent to ${name}`, cancel)
    })

  const cancel = () =>
    attempt(async () => {
      await friends.disconnect(person)
      tell('account-cancel', 'Request cancelled', request)
    })

  const accept = () => attempt(() => friends.accept(person).then(welcome))

  const acceptInvite = (token, onDone) => attempt(() => friends.acceptInvite(person, token).then(welcome).then(onDone))

  const decline = () =>
    attempt(async () => {
      const declined = await friends.decline(person)
      tell('account-cancel', `Declined. ${name} is not told.`, () => attempt(() => friends.undoDecline(declined)))
    })

  const remove = onDone =>
    attempt(async () => {
      await friends.disconnect(person)
      onDone()
      tell('account-minus', `${name} is no longer your friend`)
    })

  const block = onDone =>
    attempt(async () => {
      // Unblocking does not bring a friendship back, so it would be no true Undo.
      const wasFriend = friends.standingWith(person) === 'friend'
      await friends.block(person)
      onDone?.()
      if (wasFriend) tell('cancel', `${name} is blocked. You can unblock them in Settings.`)
      else tell('cancel', `${name} is blocked`, unblock)
    })

  const unblock = () =>
    attempt(async () => {
      await friends.unblock(person)
      tell('account-check', `${name} is unblocked`, () => block())
    })

  return { isBusy, request, cancel, accept, acceptInvite, decline, remove, block, unblock }
}
