import { useAccount } from '../context/AccountContext'
import { openSignInPage, RETURN_APP } from '../platform/boardSignIn'
import useAttempt from './useAttempt'

/** Sends the user to sign in with the pin-board service. They come back on the BoardReturn screen. */
export default function useBoardSignIn() {
  const { boards } = useAccount()
  const { attempt, isBusy } = useAttempt()

  return { isBusy, signIn: () => attempt(async () => openSignInPage(await boards.signInUrl(RETURN_APP))) }
}
