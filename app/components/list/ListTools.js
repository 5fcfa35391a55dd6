import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const HideChecked = observer(function HideChecked() {
  const { hidesChecked, toggleHidingChecked } = useAccount().preferences

  return (
    <Touchable role='switch' aria-checked={hidesChecked} onPress={toggleHidingChecked} style={styles.switch}>
      <Icon
        name={hidesChecked ? 'toggle-switch' : 'toggle-switch-off-outline'}
        color={hidesChecked ? 'brick' : 'olive'}
        size={28}
      />
      <Text variant='label' color='olive'>
        Hide checked
      </Text>
    </Touchable>
  )
})

const ClearChecked = memo(function ClearChecked({ weekStart, disabled }) {
  const { clearChecked } = useListActions()

  return (
    <Button
      title='Clear checked'
      kind='plain'
      disabled={disabled}
      onPress={() => clearChecked(weekStart)}
      style={styles.clear}
    />
  )
})

/** How far the shop has got, Hide checked and Clear checked. It keeps its height, so that no tick moves the rows. */
export default observer(function ListTools({ weekStart }) {
  const { rows, boughtRows } = useAccount().list.week(weekStart)
  if (rows.length === 0) return null

  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        <Text variant='small' color='olive' style={styles.count}>
          {boughtRows.length} of {rows.length}
        </Text>
        <HideChecked />
        <ClearChecked weekStart={weekStart} disabled={boughtRows.length === 0} />
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * boughtRows.length) / rows.length}%` }]} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  tools: { marginHorizontal: theme.space.gutter },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.gutter },
  count: { flexGrow: 1 },
  switch: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  clear: { paddingHorizontal: 0 },
  track: { height: 3, backgroundColor: theme.colors.cream, borderRadius: theme.radius.round },
  progress: { height: '100%', backgroundColor: theme.colors.terracotta, borderRadius: theme.radius.round },
})
