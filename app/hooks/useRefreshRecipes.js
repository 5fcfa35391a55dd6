import { useAccount } from '../context/AccountContext'

/** What pulling down a list of recipes or collections does. */
export default function useRefreshRecipes() {
  const { boards, sync } = useAccount()
  return () => Promise.all([boards.sync(), sync.refresh()])
}
