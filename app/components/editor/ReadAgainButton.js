import { siteName } from '../../../domain/links'
import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import { filledFrom, hasRows } from '../../store/draft/recipeDraft'
import Button from '../core/Button'

/** Fills the form of a recipe that is only a link, whose page may be readable by now, or from this phone. */
export default function ReadAgainButton({ recipe, form }) {
  const { recipes } = useAccount()
  const { attempt, isBusy } = useAttempt()
  if (!recipe.linkOnly || hasRows(form.values)) return null

  async function read() {
    const preview = await recipes.readSourceOf(recipe)
    form.setValues(draft => filledFrom(draft, preview))
  }

  return (
    <Button
      title={`Try reading ${siteName(recipe.sourceUrl)} again`}
      icon='refresh'
      kind='olive'
      isBusy={isBusy}
      onPress={() => attempt(read)}
    />
  )
}
