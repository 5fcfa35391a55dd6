import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useNewRecipe from '../../hooks/useNewRecipe'
import Button from '../core/Button'
import Screen from '../core/Screen'
import RecipeForm from './RecipeForm'
import TwinSheet from './TwinSheet'

/** A recipe that is not saved yet, written or read from a page. `renderLead(form)` draws what stands above it. */
export default observer(function NewRecipe({ title, makeDraft, sourceKind, renderLead }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const { form, twin, forgetTwin } = useNewRecipe({ makeDraft, sourceKind })

  const saving = plans => ({
    isBusy: form.isBusy && form.intent.plans === plans,
    onPress: () => form.submit({ plans }),
    style: styles.button,
  })

  return (
    <Screen
      title={title}
      wayOut='close'
      footer={
        <>
          <Button title='Save' icon='bookmark-outline' {...saving(false)} />
          <Button
            title={`Save and plan · ${calendar.nameDay(plan.nextEmptyDinner)}`}
            icon='calendar-plus'
            kind='olive'
            {...saving(true)}
          />
        </>
      }
    >
      <RecipeForm form={form}>{renderLead?.(form)}</RecipeForm>
      {twin && (
        <TwinSheet
          twin={twin}
          onSubmit={choice => form.submit({ plans: form.intent.plans, ...choice })}
          onClose={forgetTwin}
        />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
})
