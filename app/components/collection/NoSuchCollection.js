import EmptyState from '../core/EmptyState'
import Screen from '../core/Screen'
import WhenLoaded from '../core/WhenLoaded'

export default function NoSuchCollection() {
  return (
    <Screen title='Collection' wayOut='back'>
      <WhenLoaded>
        <EmptyState icon='bookshelf' title='No such collection' message='It may have been deleted.' />
      </WhenLoaded>
    </Screen>
  )
}
