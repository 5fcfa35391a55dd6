import { useState } from 'react'

import { reportInput } from '../../../domain/schemas/report'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useForm from '../../hooks/useForm'
import newId from '../../platform/newId'
import SheetInput from '../../platform/SheetInput'
import ConfirmButtons from '../core/ConfirmButtons'
import FailureNotice from '../core/FailureNotice'
import Field from '../core/Field'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

/** Reports a person, or one of their recipes, to whoever runs the server. */
export default function ReportSheet({ person, recipeId, onClose }) {
  const { friends } = useAccount()
  const { toasts } = useApp()
  const [id] = useState(newId)
  const form = useForm({
    initial: { reason: friends.unsentReasons.get(person.id) ?? '' },
    schema: reportInput,
    onSubmit: send,
  })

  async function send({ reason }) {
    await friends.report(person, { id, recipeId, reason })
    onClose()
    toasts.show({ icon: 'flag-outline', message: 'Report sent. Thank you.' })
  }

  function putAside() {
    friends.unsentReasons.set(person.id, form.values.reason)
    onClose()
  }

  return (
    <Sheet title={recipeId ? 'Report this recipe' : `Report ${person.displayName}`} onClose={putAside}>
      <Text color='olive'>This goes to whoever runs this Tablemates server. {person.displayName} is not told.</Text>
      <Field multiline numberOfLines={4} label='What is wrong?' Input={SheetInput} {...form.field('reason')} />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      <ConfirmButtons label='Send report' isBusy={form.isBusy} onConfirm={form.submit} onCancel={putAside} />
    </Sheet>
  )
}
