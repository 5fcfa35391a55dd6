import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { LIMITS } from '../../../domain/limits'
import { collectionInput } from '../../../domain/schemas/recipe'
import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import useForm from '../../hooks/useForm'
import SheetInput from '../../platform/SheetInput'
import Button from '../core/Button'
import FailureNotice from '../core/FailureNotice'
import Field from '../core/Field'
import Icon from '../core/Icon'
import MenuRow from '../core/MenuRow'
import SectionTitle from '../core/SectionTitle'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

/** Chooses the collection, new or existing, that a board's pins go to. */
export default observer(function BoardMappingSheet({ board, onClose }) {
  const { boards, collections } = useAccount()
  const { attempt, isBusy } = useAttempt()
  const link = boards.linkOf(board)
  const form = useForm({
    initial: { name: board.name.slice(0, LIMITS.collectionName) },
    schema: collectionInput,
    onSubmit: ({ name }) => boards.linkByName(board, name).then(onClose),
  })
  const isTaken = !form.isBusy && boards.collectionNamed(form.values.name) !== null

  return (
    <Sheet title={board.name} onClose={onClose}>
      <Text color='olive'>Where should this board&apos;s pins go?</Text>
      <Field
        label='New collection'
        hint={isTaken && 'You already have one by this name, so the pins will join it'}
        Input={SheetInput}
        {...form.field('name')}
        onSubmitEditing={form.submit}
      />
      <FailureNotice failure={form.failure} onRetry={form.submit} />
      <Button title={isTaken ? 'Import' : 'Create and import'} isBusy={form.isBusy} onPress={form.submit} />
      {collections.all.length > 0 && (
        <View>
          <SectionTitle level={3}>Or one of yours</SectionTitle>
          {collections.all.map(({ id, name, recipeCount }) => (
            <MenuRow
              key={id}
              icon='folder-outline'
              label={name}
              detail={countOf(recipeCount, 'recipe')}
              disabled={isBusy}
              onPress={() => attempt(() => boards.link(board, id).then(onClose))}
            >
              {id === link?.collectionId && <Icon name='check' color='brick' />}
            </MenuRow>
          ))}
        </View>
      )}
    </Sheet>
  )
})
