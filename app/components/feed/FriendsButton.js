import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import IconButton from '../core/IconButton'
import Text from '../core/Text'

const LARGEST_BADGE = 9

/** Leads to Friends, and counts the requests that wait there. */
export default observer(function FriendsButton() {
  const { friends } = useAccount()
  const navigation = useNavigation()
  const waiting = friends.peopleWith('incoming').length

  return (
    <IconButton
      icon='account-multiple-outline'
      size={24}
      label={waiting > 0 ? `Friends, ${countOf(waiting, 'request')} waiting` : 'Friends'}
      onPress={() => navigation.navigate('Friends')}
    >
      {waiting > 0 && (
        <View style={styles.badge}>
          <Text variant='small' color='white' bold centred allowFontScaling={false}>
            {waiting > LARGEST_BADGE ? `${LARGEST_BADGE}+` : waiting}
          </Text>
        </View>
      )}
    </IconButton>
  )
})

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: theme.space.xs,
    backgroundColor: theme.colors.brick,
    borderRadius: theme.radius.round,
  },
})
