import { observer } from 'mobx-react-lite'
import moment from 'moment'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useInviteWatch from '../../hooks/useInviteWatch'
import { copyText } from '../../platform/clipboard'
import { shareLink } from '../../platform/share'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const CODE_SIZE = 200

/** The shown invite's QR code and link. */
export default observer(function InviteSheet() {
  const { friends, me } = useAccount()
  const { toasts } = useApp()
  useInviteWatch(friends.invites.shown?.id)
  if (!friends.invites.shown) return null
  const { url, expiresAt } = friends.invites.shown

  // The code may have been scanned and accepted meanwhile.
  function close() {
    friends.invites.hide()
    friends.refresh()
  }

  function sayCopied() {
    close()
    toasts.show({ icon: 'link-variant', message: 'Invite link copied' })
  }

  async function share() {
    const outcome = await shareLink({ url, title: `Cook with ${me.displayName} on Tablemates` })
    if (outcome === 'copied') sayCopied()
  }

  return (
    <Sheet title='Invite a friend' onClose={close}>
      <View accessible role='img' aria-label='QR code of the invite link' style={styles.code}>
        <QRCode value={url} size={CODE_SIZE} color={theme.colors.ink} backgroundColor={theme.colors.white} />
      </View>
      <Text centred>
        Let them scan this with their camera, or send the link. It works for one person, until{' '}
        {moment(expiresAt).format('dddd D MMMM')}.
      </Text>
      <Text selectable centred variant='small' color='olive'>
        {url}
      </Text>
      <View style={styles.buttons}>
        <Button title='Share link' icon='share-variant-outline' onPress={share} style={styles.button} />
        <Button
          title='Copy link'
          icon='content-copy'
          kind='cream'
          onPress={() => copyText(url).then(sayCopied)}
          style={styles.button}
        />
      </View>
    </Sheet>
  )
})

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: theme.space.gutter,
    backgroundColor: theme.colors.white,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  button: { flexGrow: 1 },
})
