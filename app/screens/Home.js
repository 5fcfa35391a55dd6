import IconButton from '../components/core/IconButton'
import Screen from '../components/core/Screen'
import WhenLoaded from '../components/core/WhenLoaded'
import Feed from '../components/feed/Feed'
import FriendsButton from '../components/feed/FriendsButton'

export default function Home({ navigation }) {
  const actions = (
    <>
      <FriendsButton />
      <IconButton icon='cog-outline' label='Settings' size={24} onPress={() => navigation.navigate('Settings')} />
    </>
  )

  return (
    <Screen title='Home' actions={actions}>
      <WhenLoaded>
        <Feed />
      </WhenLoaded>
    </Screen>
  )
}
