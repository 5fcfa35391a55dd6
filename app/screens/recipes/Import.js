import { useMemo } from 'react'

import NewRecipe from '../../components/editor/NewRecipe'
import LinkForm from '../../components/import/LinkForm'
import LinkPreview from '../../components/import/LinkPreview'
import { readShared } from '../../store/draft/readShared'
import { draftOf, withRecipeText } from '../../store/draft/recipeDraft'

/** Where every way of saving from the web arrives. */
export default function Import({ route: { params: { url, text } = {} } }) {
  const { link, recipeText } = useMemo(() => readShared({ url, text }), [url, text])

  if (link) return <LinkPreview link={link} recipeText={recipeText} />
  if (!recipeText) return <LinkForm handedOver={url || text} />
  return <NewRecipe title='New recipe' sourceKind='manual' makeDraft={() => withRecipeText(draftOf(), recipeText)} />
}
