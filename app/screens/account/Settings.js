import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import DeleteAccountSheet from '../../components/account/DeleteAccountSheet'
import PlanVisibilityChoice from '../../components/account/PlanVisibilityChoice'
import ProfileSettings from '../../components/account/ProfileSettings'
import SignOutButton from '../../components/account/SignOutButton'
import BoardSettings from '../../components/boards/BoardSettings'
import Icon from '../../components/core/Icon'
import MenuRow from '../../components/core/MenuRow'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import SectionTitle from '../../components/core/SectionTitle'
import Text from '../../components/core/Text'
import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import { theme } from '../../style/theme'

export default observer(function Settings({ navigation }) {
  const { me, settings, sync } = useAccount()
  const { attempt, isBusy: isExporting } = useAttempt()
  const [isDeleting, setIsDeleting] = useState(false)
  useRefreshOnFocus(sync.refresh)

  return (
    <Screen title='Settings' wayOut='close'>
      <ScrollBody style={styles.sections}>
        <View style={styles.section}>
          <ProfileSettings />
        </View>
        <PlanVisibilityChoice />
        <View>
          <SectionTitle>Privacy</SectionTitle>
          <MenuRow
            icon='eye-outline'
            label='See what friends see'
            onPress={() => navigation.navigate('FriendProfile', { id: me.id })}
          >
            <Icon name='chevron-right' />
          </MenuRow>
          <MenuRow
            icon='account-cancel-outline'
            label='Blocked people'
            onPress={() => navigation.navigate('BlockedPeople')}
          >
            <Icon name='chevron-right' />
          </MenuRow>
        </View>
        <BoardSettings />
        <View>
          <SectionTitle>Your data</SectionTitle>
          <MenuRow
            icon='tray-arrow-down'
            label='Export my data'
            detail='Recipes, plans and lists in one file'
            aria-busy={isExporting}
            onPress={() => attempt(() => settings.exportData())}
          >
            {isExporting && <ActivityIndicator aria-hidden color={theme.colors.terracotta} />}
          </MenuRow>
          <MenuRow isDanger icon='trash-can-outline' label='Delete account' onPress={() => setIsDeleting(true)} />
        </View>
        <View style={styles.section}>
          <SignOutButton />
          <Text variant='small' color='olive' centred>
            Signed in as {me.email}
          </Text>
        </View>
      </ScrollBody>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  )
})

const styles = StyleSheet.create({
  sections: { gap: theme.space.lg },
  section: { gap: theme.space.md },
})
