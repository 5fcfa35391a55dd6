import { useAccount } from '../context/AccountContext'
import useRemote from './useRemote'

/**
 * A recipe to read. The user's own comes from the device, so it shows at once and offline; the server then adds who
 * recommends it and who it came from. A friend's comes from the server alone.
 */
export default function useRecipe(id) {
  const { recipes, sync, me } = useAccount()
  const cached = recipes.byId.get(id)
  const { data: fetched, failure, reload } = useRemote(cached?.isPartial ? null : `/recipes/${encodeURIComponent(id)}`)
  // Shown now, it would seem to have no ingredients, and editing it would erase them.
  if (cached?.isPartial) return { recipe: null, isCached: true, failure: sync.failure, reload: sync.refresh }

  const recipe = cached ? { ...fetched, ...cached } : fetched
  return { recipe, isMine: recipe?.ownerId === me.id, isCached: Boolean(cached), failure, reload }
}
