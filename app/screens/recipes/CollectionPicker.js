import { observer } from 'mobx-react-lite'
import { useDeferredValue, useState } from 'react'
import { StyleSheet } from 'react-native'

import MemberList from '../../components/collection/MemberList'
import NoSuchCollection from '../../components/collection/NoSuchCollection'
import Button from '../../components/core/Button'
import Screen from '../../components/core/Screen'
import SearchBox from '../../components/core/SearchBox'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'

export default observer(function CollectionPicker({ navigation, route: { params } }) {
  const { collections } = useAccount()
  const collection = collections.find(params.id)
  const [text, setText] = useState('')
  const query = useDeferredValue(text.trim())
  if (!collection) return <NoSuchCollection />

  const finish = () => navigation.popTo('Collection', { id: collection.id })

  return (
    <Screen
      title={`Add to ${collection.name}`}
      wayOut='close'
      footer={<Button title='Done' onPress={finish} style={styles.done} />}
    >
      <SearchBox label='Search recipes' value={text} onChangeText={setText} style={styles.search} />
      <MemberList collectionId={collection.id} query={query} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  search: { marginHorizontal: theme.space.gutter, marginTop: theme.space.md, marginBottom: theme.space.xs },
  done: { flex: 1 },
})
