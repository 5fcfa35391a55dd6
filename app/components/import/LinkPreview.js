import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'

import { siteName } from '../../../domain/links'
import { useApp } from '../../context/AppContext'
import useLinkReading from '../../hooks/useLinkReading'
import { draftOf, withRecipeText } from '../../store/draft/recipeDraft'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Screen from '../core/Screen'
import Spinner from '../core/Spinner'
import NewRecipe from '../editor/NewRecipe'
import PreviewLead from './PreviewLead'
import UnreadLead from './UnreadLead'

const TITLE = 'Save from the web'

/** Reads a link and shows what came of it. `recipeText` came with the link, and stands in if the page cannot be read. */
export default function LinkPreview({ link, recipeText }) {
  const navigation = useNavigation()
  const { toasts } = useApp()
  const { preview, existingRecipeId, failure, retry } = useLinkReading(link, useRoute().params)

  useEffect(() => {
    if (!existingRecipeId) return
    toasts.show({ icon: 'bookmark-check', message: 'Already in your recipes' })
    navigation.replace('Recipe', { id: existingRecipeId })
  }, [existingRecipeId, navigation, toasts])

  if (preview) {
    return (
      <NewRecipe
        title={TITLE}
        sourceKind='web'
        makeDraft={() => draftOf(preview)}
        renderLead={form => <PreviewLead sourceUrl={preview.sourceUrl} draft={form.values} />}
      />
    )
  }

  if (failure && !failure.isOffline) {
    const known = { ...draftOf({ sourceUrl: link, title: failure.details.title }), isTitleGuessed: true }
    return (
      <NewRecipe
        title={TITLE}
        sourceKind='manual'
        makeDraft={() => (recipeText ? withRecipeText(known, recipeText) : known)}
        renderLead={form => <UnreadLead link={link} failure={failure} onRetry={!form.isEdited && retry} />}
      />
    )
  }

  return (
    <Screen title={TITLE} wayOut='close'>
      {failure ? (
        <EmptyState
          icon='cloud-off-outline'
          title='Your link is waiting'
          message={`The recipe from ${siteName(link)} will open when you are back online, even if you close the app.`}
        >
          <Button title='Retry' kind='olive' onPress={retry} />
        </EmptyState>
      ) : (
        <Spinner message={`Reading the recipe on ${siteName(link)}…`} />
      )}
    </Screen>
  )
}
