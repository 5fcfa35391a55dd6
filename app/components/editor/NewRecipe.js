import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useNewRecipe from '../../hooks/useNewRecipe'
import Button from '../core/Button'
import Screen from '../core/Screen'
import AlreadySavedSheet from './AlreadySavedSheet'
import RecipeForm from './RecipeForm'

/** A recipe that is not saved yet, written or read from a page. `renderLead(form)` draws what stands above it. */
export default observer(function NewRecipe({ title, makeDraft, sourceKind, renderLead }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const { form, alreadySaved, forgetAlreadySaved } = useNewRecipe({ makeDraft, sourceKind })

  const saving = plans => ({
    isBusy: form.isBusy && form.intent.plans === plans,
    disabled: form.isUploading,
    onPress: () => form.submit({ plans }),
  })

  return (
    <Screen
      title={title}
      wayOut='close'
      footer={
        <>
          <Button title='Save' icon='bookmark-outline' {...saving(false)} style={styles.save} />
          <Button
            title={`Save and plan · ${calendar.nameDay(plan.nextEmptyDinner)}`}
            icon='calendar-plus'
            kind='olive'
            {...saving(true)}
            style={styles.saveAndPlan}
          />
        </>
      }
    >
      <RecipeForm form={form}>{renderLead?.(form)}</RecipeForm>
      {alreadySaved && (
        <AlreadySavedSheet
          saved={alreadySaved}
          onSubmit={choice => form.submit({ plans: form.intent.plans, ...choice })}
          onClose={forgetAlreadySaved}
        />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  save: { flexGrow: 1 },
  saveAndPlan: { flexGrow: 1, flexShrink: 1 },
})
