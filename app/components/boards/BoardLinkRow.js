import { observer } from 'mobx-react-lite'
import moment from 'moment'
import { ActivityIndicator } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import MenuRow from '../core/MenuRow'
import Text from '../core/Text'

const ICONS = { active: 'pin-outline', paused: 'pause-circle-outline', error: 'alert-circle-outline' }

function statusOf({ status, problem, isSyncing, pinsFound, pinsWaiting, lastSyncedAt }) {
  if (problem) return status === 'active' ? `${problem.message} It will be tried again.` : problem.message
  if (isSyncing && pinsFound > 0) return `Importing: ${pinsFound - pinsWaiting} of ${countOf(pinsFound, 'pin')}`
  if (isSyncing || !lastSyncedAt) return 'Looking for pins…'

  const synced = `Synced ${moment.min(moment(lastSyncedAt), moment()).fromNow()}`
  return pinsWaiting > 0 ? `${synced} · ${countOf(pinsWaiting, 'pin')} to try again` : synced
}

/** A linked board: where its pins go, and how its sync stands. */
export default observer(function BoardLinkRow({ link, onPress }) {
  const collection = useAccount().collections.find(link.collectionId)
  const detail = (
    <>
      {collection && `Goes to ${collection.name}\n`}
      <Text variant='small' color={link.problem ? 'error' : 'olive'}>
        {statusOf(link)}
      </Text>
    </>
  )

  return (
    <MenuRow icon={ICONS[link.status]} label={link.boardName} detail={detail} onPress={onPress}>
      {link.isSyncing ? (
        <ActivityIndicator aria-hidden color={theme.colors.terracotta} />
      ) : (
        <Icon name='chevron-right' />
      )}
    </MenuRow>
  )
})
