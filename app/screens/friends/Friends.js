import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import SearchBox from '../../components/core/SearchBox'
import Text from '../../components/core/Text'
import ConnectionList from '../../components/friends/ConnectionList'
import InviteSheet from '../../components/friends/InviteSheet'
import PeopleSearch from '../../components/friends/PeopleSearch'
import { useAccount } from '../../context/AccountContext'
import useLiveRefresh from '../../hooks/useLiveRefresh'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import useSearchText from '../../hooks/useSearchText'
import { theme } from '../../style/theme'

const SHORTEST_SEARCH = 2

export default observer(function Friends({ navigation }) {
  const { friends, me } = useAccount()
  const { query, box } = useSearchText()
  const isSearching = query.length >= SHORTEST_SEARCH
  useRefreshOnFocus(friends.refresh)
  useLiveRefresh(friends.refresh)

  const seeOwnProfile = () => navigation.navigate('FriendProfile', { id: me.id })

  return (
    <Screen
      title='Friends'
      wayOut='back'
      actions={<IconButton icon='account-eye-outline' label='See what friends see' onPress={seeOwnProfile} />}
    >
      <SearchBox label='Find people by name' {...box} style={styles.search} />
      {query !== '' && !isSearching && (
        <Text variant='small' color='olive' style={styles.hint}>
          Type at least two letters to search.
        </Text>
      )}
      {isSearching ? <PeopleSearch query={query} /> : <ConnectionList />}
      <InviteSheet />
    </Screen>
  )
})

const styles = StyleSheet.create({
  search: { marginHorizontal: theme.space.gutter, marginVertical: theme.space.md },
  hint: { marginHorizontal: theme.space.gutter, marginBottom: theme.space.md },
})
