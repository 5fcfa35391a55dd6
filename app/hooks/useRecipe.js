import { useAccount } from '../context/AccountContext'
import useRemote from './useRemote'

/**
 * A recipe to read. The user's own comes from the device, so it shows at once and offline; the server then adds who
 * recommends it and who it came from. A friend's comes from the server alone.
 */
export default function useRecipe(id) {
  const { recipes, me } = useAccount()
  const { data: fetched, failure, reload } = useRemote(`/recipes/${encodeURIComponent(id)}`)
  const cached = recipes.byId.get(id)
  const recipe = cached ? { ...fetched, ...cached } : fetched

  return { recipe, isMine: recipe?.ownerId === me.id, isCached: Boolean(cached), failure, reload }
}
