import { StyleSheet } from 'react-native'

import useScrollToFault from '../../hooks/useScrollToFault'
import { hasRows } from '../../store/draft/recipeDraft'
import { onOneLine } from '../../store/draft/rows'
import { theme } from '../../style/theme'
import FailureNotice from '../core/FailureNotice'
import Field from '../core/Field'
import Notice from '../core/Notice'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import PhotoField from '../photo/PhotoField'
import RecipeBanner from '../recipe/RecipeBanner'
import DiscardSheet from './DiscardSheet'
import FieldPair from './FieldPair'
import GrowingField from './GrowingField'
import IngredientRows from './IngredientRows'
import RecipeTextField from './RecipeTextField'
import StepRows from './StepRows'

const TOP_TO_BOTTOM = [
  'title',
  'baseServings',
  'totalMinutes',
  'ingredients',
  'steps',
  'sourceUrl',
  'yieldText',
  'author',
  'dietTags',
]

/** The one form for writing, editing and previewing a recipe. `form` is useRecipeForm's; the children lead it. */
export default function RecipeForm({ form, children }) {
  const { values: draft, errors } = form
  const { scroller, fault } = useScrollToFault(form.submissions)
  const errorOf = name => Object.entries(errors).find(([path]) => path.split('.')[0] === name)?.[1]
  const refOf = name => (name === TOP_TO_BOTTOM.find(errorOf) ? fault : undefined)
  const field = name => ({ ...form.field(name), error: errorOf(name), ref: refOf(name) })

  function changeTitle(text) {
    const isRecipe = draft.title === '' && text.trim().split('\n').length > 2
    if (isRecipe) return form.fillFrom(text)
    form.set('title', onOneLine(text))
    form.set('isTitleGuessed', false)
  }

  function changeServings(text) {
    form.set('baseServings', text)
    form.set('areServingsGuessed', false)
  }

  return (
    <>
      <FailureNotice
        failure={form.failure}
        message='Not saved yet. What you entered stays on this device.'
        onRetry={() => form.submit(form.intent)}
        style={styles.failure}
      />
      <ScrollBody ref={scroller}>
        {form.isResumed && <Notice icon='history' title='Your unsaved changes are back' />}
        {children}
        {draft.imageUrl && <RecipeBanner isLow recipe={draft} />}
        {(!hasRows(draft) || draft.recipeText !== '') && <RecipeTextField form={form} />}
        <GrowingField label='Title' {...field('title')} onChangeText={changeTitle} inputStyle={styles.title} />
        <FieldPair>
          <Field
            label='Servings'
            inputMode='numeric'
            hint={draft.areServingsGuessed && 'A guess. Is it right?'}
            {...field('baseServings')}
            onChangeText={changeServings}
            inputStyle={draft.areServingsGuessed && styles.guess}
          />
          <Field label='Time (min)' inputMode='numeric' {...field('totalMinutes')} />
        </FieldPair>
        <IngredientRows form={form} faultRef={refOf('ingredients')} />
        <StepRows form={form} faultRef={refOf('steps')} />
        <Text variant='title' level={2}>
          Details
        </Text>
        <PhotoField
          label='Photo'
          url={draft.imageUrl}
          seed={draft.title}
          onChange={url => form.set('imageUrl', url)}
          onUploading={form.setIsUploading}
        />
        <Field
          label='Source address'
          inputMode='url'
          autoCapitalize='none'
          autoCorrect={false}
          {...field('sourceUrl')}
        />
        <FieldPair>
          <Field label='Makes' placeholder='e.g. 1 loaf' {...field('yieldText')} />
          <Field label='Author' autoCapitalize='words' {...field('author')} />
        </FieldPair>
        <Field label='Diet tags' placeholder='e.g. vegan, halal' autoCapitalize='none' {...field('dietTags')} />
      </ScrollBody>
      {form.unsaved.isAsking && (
        <DiscardSheet onDiscard={form.unsaved.discard} onKeep={form.keepUntilOnline} onClose={form.unsaved.stay} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: theme.space.gutter, marginVertical: theme.space.sm },
  title: { ...theme.type.title, paddingVertical: theme.space.sm },
  guess: { backgroundColor: theme.colors.blush },
})
