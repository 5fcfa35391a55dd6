import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useApp } from '../../context/AppContext'
import useRemote from '../../hooks/useRemote'
import { invitePath } from '../../store/InviteStore'
import { theme } from '../../style/theme'
import Notice from '../core/Notice'
import OpenInAppLink from '../friends/OpenInAppLink'

const CARRY_ON = 'Sign up or sign in, and it will open.'

/** Tells someone who came by a link that it is not lost, and whose invite it is. */
export default observer(function WaitingLinkNotice() {
  const { links } = useApp().waitingLinks
  const token = links.findLast(link => link.name === 'Invite')?.params.token
  const { data: invite, failure } = useRemote(token ? invitePath(token) : null)

  if (invite) {
    const title = `${invite.inviter.displayName} invited you`
    return (
      <>
        <Notice
          icon='account-heart-outline'
          title={title}
          message='Sign up or sign in to accept.'
          style={styles.notice}
        />
        <OpenInAppLink token={token} />
      </>
    )
  }
  if (failure?.isRefusal) return <Notice isProblem icon='alert-circle-outline' title={failure.message} />
  if (links.length === 0) return null
  return <Notice icon='link-variant' title='Your link is waiting' message={CARRY_ON} style={styles.notice} />
})

const styles = StyleSheet.create({
  notice: { backgroundColor: theme.colors.white },
})
