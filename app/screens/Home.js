import { StyleSheet, View } from 'react-native'

import IconButton from '../components/core/IconButton'
import Screen from '../components/core/Screen'
import WhenLoaded from '../components/core/WhenLoaded'
import Feed from '../components/feed/Feed'
import FriendsButton from '../components/feed/FriendsButton'
import { theme } from '../style/theme'

export default function Home({ navigation }) {
  const actions = (
    <>
      <FriendsButton />
      <IconButton icon='cog-outline' label='Settings' size={24} onPress={() => navigation.navigate('Settings')} />
    </>
  )

  return (
    <Screen title='Home' actions={actions} band={<View style={styles.edge} />}>
      <WhenLoaded>
        <Feed />
      </WhenLoaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  // The cards are the header's colour, and would run into it as they scroll.
  edge: { height: 1, backgroundColor: theme.colors.divider },
})
